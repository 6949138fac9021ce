import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from './Row.js';

export default function WhenToCallRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <Row
      icon="medical-bag"
      tone="rose"
      title={t('today.whenToCall')}
      subtitle={t('today.whenToCallHint')}
      onPress={() => navigate('WhenToCall')}
    />
  );
}
