import { useNavigation } from '@react-navigation/native';
import { useOnline, useSessionExpired } from '../hooks/useAccount.js';
import { useLocale } from '../hooks/useLocale.js';
import { useOutboxEntries } from '../hooks/useOutbox.js';
import { isUnsent } from '../services/outbox/policy.js';
import Note from './Note.js';

/** Says so when her phone and the server are out of step, and leads to what she can do about it. */
export default function SyncNote() {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const online = useOnline();
  const expired = useSessionExpired();
  const unsent = useOutboxEntries(isUnsent);
  const failed = unsent.filter(({ state }) => state === 'failed').length;

  if (expired) return <Note icon="login" text={t('sync.expired')} onPress={() => navigate('SignIn')} />;
  if (failed > 0) {
    const text = t('sync.failed', { number: failed });
    return <Note icon="alert-circle-outline" tone="rose" text={text} onPress={() => navigate('Outbox')} />;
  }
  if (online) return null;
  if (unsent.length === 0) return <Note icon="cloud-off-outline" text={t('sync.offline')} />;
  return (
    <Note
      icon="cloud-off-outline"
      text={t('sync.waiting', { number: unsent.length })}
      onPress={() => navigate('Outbox')}
    />
  );
}
