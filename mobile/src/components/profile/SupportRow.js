import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/CoreContext.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import Row from '../Row.js';

export default function SupportRow() {
  const { t } = useTranslation();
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
