import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/CoreContext.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useProfile } from '../../hooks/useRecords.js';
import Note from '../Note.js';

/** Shows the ban's reason and links to support. Renders nothing unless the user is banned. */
export default function BanNote() {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  const { banned, banReason } = useProfile();
  const openLink = useOpenLink();
  if (!banned) return null;

  return (
    <Note
      icon="pencil-off-outline"
      text={t('ban.note', { reason: t([`ban.reasons.${banReason}`, 'ban.reasons.other']) })}
      action={t('profile.support')}
      onPress={() => openLink(`mailto:${supportEmail}`)}
    />
  );
}
