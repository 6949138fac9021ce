import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen.js';

export default function ClubScreen() {
  const { t } = useTranslation();
  return <Screen home title={t('tabs.club')} />;
}
