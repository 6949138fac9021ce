import { daysBetween, isVaccinationPending } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { usePushPermission } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import AppText from '../AppText.js';
import VisitActions from './VisitActions.js';

/** The expanded part of the next visit's card: its pending doses, its reminder and its actions. */
export default function NextVisitDetails({ baby, visit }) {
  const { t, language } = useLocale();
  const { notifyVaccines } = useProfile();
  const permission = usePushPermission();
  const today = useToday();

  const canRemind = Boolean(baby) && notifyVaccines && permission === 'granted';
  const hasReminder = canRemind && !visit.isTentative && daysBetween(today, visit.date) > 1;

  return (
    <View style={styles.details}>
      <View style={styles.text}>
        {visit.doses.filter(isVaccinationPending).map(({ id, name }) => (
          <AppText key={id}>{name[language]}</AppText>
        ))}
        {hasReminder && (
          <AppText variant="caption" tone="muted">
            {t('vaccines.willRemind')}
          </AppText>
        )}
      </View>
      {baby && <VisitActions baby={baby} visit={visit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 12, paddingBottom: 8 },
  // Aligned with the title of the Row above.
  text: { paddingLeft: 52, gap: 4 },
});
