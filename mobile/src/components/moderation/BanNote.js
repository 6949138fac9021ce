import { useServices } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useProfile } from '../../hooks/useRecords.js';
import Note from '../Note.js';

/** Shows the ban's reason and links to support. Renders nothing unless the user is banned. */
export default function BanNote() {
  const { t } = useLocale();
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
