import { daysBetween, isVaccinationPending } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { usePushPermission } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import AppText from '../AppText.js';
import DoseNames from './DoseNames.js';
import VisitActions from './VisitActions.js';

/** The expanded part of the next visit's card: its pending doses, its actions and its reminder. */
export default function NextVisitDetails({ baby, visit }) {
  const { t } = useLocale();
  const { notifyVaccines } = useProfile();
  const permission = usePushPermission();
  const today = useToday();

  const canRemind = notifyVaccines && permission === 'granted';
  const hasReminder = canRemind && !visit.isTentative && daysBetween(today, visit.date) > 1;

  return (
    <>
      <DoseNames doses={visit.doses.filter(isVaccinationPending)} visitDate={visit.date} />
      {baby && (
        <View style={styles.actions}>
          <VisitActions baby={baby} visit={visit} />
          {hasReminder && (
            <AppText variant="caption" tone="muted" centered>
              {t('vaccines.willRemind')}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8, paddingVertical: 8 },
});
