import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../Row.js';

export default function PaymentsRow() {
  const { t } = useTranslation();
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
