import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useAccount.js';
import Note from '../Note.js';

export default function OfflineNote() {
  const { t } = useTranslation();
  return useOnline() ? null : <Note icon="cloud-off-outline" text={t('moderation.offline')} />;
}
