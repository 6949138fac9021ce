import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useLocale } from '../../hooks/useLocale.js';
import { useToday } from '../../hooks/useToday.js';
import { describePayment } from '../../services/payments/describePayment.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';
import AmountLine from './AmountLine.js';
import PaymentDetails from './PaymentDetails.js';

/** One row of the payments table, which expands to its details. */
export default function PaymentItem({ payment, inputs }) {
  const locale = useLocale();
  const today = useToday();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, amount, timing, warnings } = describePayment(payment, locale, today);

  return (
    <View style={[styles.item, { borderColor: colors.line }]}>
      <Touchable
        label={[title, amount, timing, ...warnings].join('. ')}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AmountLine label={title} value={amount} labelVariant="strong" valueVariant="strong" accessible={false} />
        <View style={styles.captionRow}>
          <View style={styles.captions}>
            <AppText variant="caption" tone="muted">
              {timing}
            </AppText>
            {warnings.map((warning) => (
              <AppText key={warning} variant="caption" tone="amber">
                {warning}
              </AppText>
            ))}
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="primary" />
        </View>
      </Touchable>
      {isExpanded && <PaymentDetails payment={payment} inputs={inputs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderTopWidth: 1 },
  header: { gap: 2, paddingVertical: 12 },
  captionRow: { flexDirection: 'row', gap: 8 },
  captions: { flex: 1, gap: 2 },
});
