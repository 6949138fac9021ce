import { useCore } from '../context/CoreContext.js';
import { usePushPermission } from '../hooks/useAccount.js';
import { useAttempt } from '../hooks/useAttempt.js';
import { useLocale } from '../hooks/useLocale.js';
import Note from './Note.js';

/** Renders only while the notification permission is missing, and requests it. `text` replaces the default reason. */
export default function PermissionNote({ text }) {
  const { t } = useLocale();
  const { reminders, services } = useCore();
  const attempt = useAttempt();
  const permission = usePushPermission();
  if (permission !== 'undetermined' && permission !== 'denied') return null;

  const denied = permission === 'denied';
  return (
    <Note
      icon={denied ? 'bell-off-outline' : 'bell-outline'}
      text={text ?? t(denied ? 'notifications.denied' : 'notifications.ask')}
      action={t(denied ? 'notifications.openSettings' : 'notifications.allow')}
      onPress={() => attempt(denied ? services.push.openSettings : reminders.askPermission)}
    />
  );
}
