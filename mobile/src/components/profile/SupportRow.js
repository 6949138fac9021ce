import { useServices } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import Row from '../Row.js';

export default function SupportRow() {
  const { t } = useLocale();
  const { supportEmail } = useServices();
  const openLink = useOpenLink();

  return (
    <Row
      icon="email"
      tone="green"
      title={t('profile.support')}
      subtitle={supportEmail}
      onPress={() => openLink(`mailto:${supportEmail}`)}
    />
  );
}
