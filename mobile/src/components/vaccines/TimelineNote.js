import { isVaccinationPending } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import Note from '../Note.js';
import ReminderNote from './ReminderNote.js';

/** The note above a timeline: how its dates were obtained, or the state of its reminders. */
export default function TimelineNote({ stage, timeline: { baby, visits } }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();

  if (stage.kind === 'none') {
    return <Note text={t('vaccines.noStageNote')} action={t('today.setStage')} onPress={() => navigate('Stage')} />;
  }
  if (!baby) return <Note text={t('vaccines.plannedNote')} />;
  return visits.some(isVaccinationPending) ? <ReminderNote /> : null;
}
