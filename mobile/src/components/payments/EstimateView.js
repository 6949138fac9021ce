import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import {
  describeInputs,
  describeMonths,
  describeRuleVersions,
  describeTotals,
  hasChildPayments,
  listEstimateNotes,
} from '../../services/payments/describeEstimate.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Note from '../Note.js';
import AmountLine from './AmountLine.js';
import MonthlyChart from './MonthlyChart.js';
import PaymentItem from './PaymentItem.js';

/** Renders a new or saved `calculation`, which is `{ inputs, result }` with at least one payment. */
export default function EstimateView({ calculation }) {
  const locale = useLocale();
  const { t } = locale;
  const { inputs, result } = calculation;

  return (
    <>
      <Card rows title={t('payments.inHand')}>
        <AppText variant="caption" tone="muted" style={styles.inputs}>
          {describeInputs(calculation, locale)}
        </AppText>
        {result.payments.map((payment) => (
          <PaymentItem key={payment.kind} payment={payment} inputs={inputs} />
        ))}
      </Card>
      {listEstimateNotes(calculation, t).map((text) => (
        <Note key={text} text={text} />
      ))}
      {result.payments.length > 1 && (
        <Card title={t('payments.totals')}>
          {describeTotals(result, locale).map((line) => (
            <AmountLine key={line.label} {...line} labelVariant="body" valueVariant="subheading" />
          ))}
        </Card>
      )}
      {hasChildPayments(result) && (
        <Card title={t('payments.byMonth')}>
          <MonthlyChart months={result.months} />
          {describeMonths(result, locale).map((line) => (
            <AmountLine key={line.label} {...line} />
          ))}
        </Card>
      )}
      <View style={styles.footer}>
        <AppText variant="label" tone="muted" centered>
          {describeRuleVersions(result, t)}
        </AppText>
        <AppText variant="caption" tone="muted" centered>
          {t('payments.disclaimer')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { paddingBottom: 12 },
  footer: { gap: 4, padding: 4 },
});
