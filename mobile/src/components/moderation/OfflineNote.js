import { useOnline } from '../../hooks/useAccount.js';
import { useLocale } from '../../hooks/useLocale.js';
import Note from '../Note.js';

export default function OfflineNote() {
  const { t } = useLocale();
  return useOnline() ? null : <Note icon="cloud-off-outline" text={t('moderation.offline')} />;
}
