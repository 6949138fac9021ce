import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../hooks/useLocale.js';
import Row from './Row.js';

export default function WhenToCallRow() {
  const { t } = useLocale();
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
