import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePostActions } from '../../hooks/usePostActions.js';
import ReportSheet from '../moderation/ReportSheet.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';

/** Report and Block for another user's review. A deleted account's review can only be reported. */
export default function ReviewMenu({ review, onDismiss }) {
  const { t } = useTranslation();
  const { blockUser } = usePostActions();
  const [isReporting, setIsReporting] = useState(review.authorId === null);
  if (isReporting) return <ReportSheet targetType="review" targetId={review.id} onDismiss={onDismiss} />;

  function handleBlock() {
    onDismiss();
    blockUser(review);
  }

  return (
    <Sheet title={review.authorName} onDismiss={onDismiss}>
      <View>
        <Row icon="flag" tone="amber" title={t('club.menu.report')} onPress={() => setIsReporting(true)} />
        <Row icon="account-cancel" tone="rose" title={t('club.actions.blockUser.label')} onPress={handleBlock} />
      </View>
    </Sheet>
  );
}
