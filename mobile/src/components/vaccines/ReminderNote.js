import { patchProfile } from '@botam/domain';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange, useProfile } from '../../hooks/useRecords.js';
import { useReminderPrompt } from '../../hooks/useReminderPrompt.js';
import Note from '../Note.js';
import PermissionNote from '../PermissionNote.js';

/** Requests the notification permission, and explains why visit reminders cannot arrive when they cannot. */
export default function ReminderNote() {
  const { t } = useLocale();
  const { notifyVaccines } = useProfile();
  const change = useChange();
  useReminderPrompt(notifyVaccines);
  if (notifyVaccines) return <PermissionNote />;

  return (
    <Note
      icon="bell-off-outline"
      text={t('vaccines.remindersOff')}
      action={t('vaccines.turnOn')}
      onPress={() => change(patchProfile({ notifyVaccines: true }))}
    />
  );
}
