import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';
import ReportSheet from './ReportSheet.js';

/** Offers Report for `reportTarget` (`{ targetType, targetId }`) and `removal` (a Row's props). Either may be null. */
export default function PostMenuSheet({ title, reportTarget, removal, onDismiss }) {
  const { t } = useLocale();
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting) return <ReportSheet {...reportTarget} onDismiss={onDismiss} />;

  function handleRemove() {
    onDismiss();
    removal.onPress();
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View>
        {reportTarget && (
          <Row icon="flag" tone="amber" title={t('club.menu.report')} onPress={() => setIsReporting(true)} />
        )}
        {removal && <Row {...removal} tone="rose" trailing={false} onPress={handleRemove} />}
      </View>
    </Sheet>
  );
}
