import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import Row from '../Row.js';

export default function PaymentsRow() {
  const { t } = useLocale();
  const { navigate } = useNavigation();

  return (
    <Row
      icon="cash-multiple"
      tone="amber"
      title={t('payments.title')}
      subtitle={t('payments.shortcutHint')}
      onPress={() => navigate('Calculator')}
    />
  );
}
