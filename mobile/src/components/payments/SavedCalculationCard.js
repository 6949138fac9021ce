import { todayInAlmaty } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { describeInputs } from '../../services/payments/describeEstimate.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Tag from '../Tag.js';

export default function SavedCalculationCard({ calculation, isOutdated, onPress }) {
  const locale = useLocale();
  const { t, format } = locale;
  const total = format.money(calculation.result.totals.toFirstBirthday);
  const totalLabel = t('payments.totalToFirstBirthday');
  const inputs = describeInputs(calculation, locale);
  const origin = t('payments.saved.origin', {
    date: format.date(todayInAlmaty(new Date(calculation.createdAt))),
    version: calculation.ruleVersion,
  });
  const outdatedLabel = isOutdated ? t('payments.saved.newRules') : null;

  return (
    <Card
      label={[total, totalLabel, inputs, origin, outdatedLabel].filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.total}>
          <AppText variant="heading">{total}</AppText>
          <AppText variant="caption" tone="muted">
            {totalLabel}
          </AppText>
        </View>
        <Icon name="chevron-right" tone="muted" />
      </View>
      <AppText variant="caption">{inputs}</AppText>
      <AppText variant="caption" tone="muted">
        {origin}
      </AppText>
      {isOutdated && <Tag icon="update" tone="amber" text={outdatedLabel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center' },
  total: { flex: 1 },
});
