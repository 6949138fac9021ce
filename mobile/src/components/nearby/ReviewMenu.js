import { useLocale } from '../../hooks/useLocale.js';
import { usePostActions } from '../../hooks/usePostActions.js';
import PostMenuSheet from '../moderation/PostMenuSheet.js';

/** Report and Block for another user's review. A deleted account's review can only be reported. */
export default function ReviewMenu({ review, onDismiss }) {
  const { t } = useLocale();
  const { blockUser } = usePostActions();
  const removal = {
    icon: 'account-cancel',
    title: t('club.actions.blockUser.label'),
    onPress: () => blockUser(review),
  };

  return (
    <PostMenuSheet
      title={review.authorName ?? t('club.deletedUser')}
      reportTarget={{ targetType: 'review', targetId: review.id }}
      removal={review.authorId ? removal : null}
      onDismiss={onDismiss}
    />
  );
}
