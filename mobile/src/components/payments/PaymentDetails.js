import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useStage } from '../../hooks/useStage.js';
import { describePaymentDetails } from '../../services/payments/describePayment.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import AmountLine from './AmountLine.js';
import ReminderToggle from './ReminderToggle.js';

const EGOV_URL = 'https://egov.kz';

export default function PaymentDetails({ payment, inputs }) {
  const locale = useLocale();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const stage = useStage();
  const { t } = locale;
  const { about, lines, limits, application } = describePaymentDetails(payment, locale);

  return (
    <View style={styles.details}>
      <AppText variant="caption">{about}</AppText>
      <View style={[styles.arithmetic, { backgroundColor: colors.primaryTint }]}>
        <AppText variant="strong" level={3}>
          {t('payments.howCalculated')}
        </AppText>
        {lines.map((line, index) => (
          <AmountLine key={index} {...line} />
        ))}
        {limits.map((text) => (
          <AppText key={text} variant="label" tone="primary">
            {text}
          </AppText>
        ))}
      </View>
      <AppText variant="strong" level={3}>
        {t('payments.howToApply')}
      </AppText>
      {application.map((text) => (
        <AppText key={text} variant="caption">
          {text}
        </AppText>
      ))}
      <Button
        kind="tonal"
        role="link"
        icon="open-in-new"
        label={t('payments.openEgov')}
        onPress={() => openLink(EGOV_URL)}
      />
      {stage.kind !== 'ended' && <ReminderToggle kind={payment.kind} inputs={inputs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8, paddingBottom: 12 },
  arithmetic: { gap: 8, marginVertical: 4, padding: 12, borderRadius: RADIUS.control },
});
