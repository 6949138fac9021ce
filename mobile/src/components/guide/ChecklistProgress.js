import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { formatChecklistProgress } from '../../i18n/formatChecklistProgress.js';
import AppText from '../AppText.js';
import ProgressBar from '../ProgressBar.js';

/** `track` is passed to ProgressBar. */
export default function ChecklistProgress({ checklist, track }) {
  const { t } = useLocale();
  const { doneCount, items } = checklist;

  return (
    <View style={styles.progress}>
      {items.length > 0 && <ProgressBar share={doneCount / items.length} tone="green" track={track} />}
      <AppText variant="caption" tone="muted">
        {formatChecklistProgress(t, checklist)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4 },
});
