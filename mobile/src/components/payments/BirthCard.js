import { addDays, BIRTH_TYPES, MAX_BABIES, MAX_CHILD_ORDER, TERM_DAYS } from '@botam/domain';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import { useToday } from '../../hooks/useToday.js';
import { describeChildOrder } from '../../services/payments/describeEstimate.js';
import Card from '../Card.js';
import ChipField from '../ChipField.js';
import DateField from '../DateField.js';
import PickerField from '../PickerField.js';

const listIntegers = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

export default function BirthCard({ control, stage }) {
  const { t } = useLocale();
  const today = useToday();
  const isMultiple = useWatch({ control, name: 'birthType' }) === 'multiple';
  const hasChildFields = stage.kind !== 'ended';

  return (
    <Card title={t('payments.form.birthTitle')}>
      <DateField
        control={control}
        name="date"
        label={t('payments.form.date')}
        hint={stage.kind === 'none' ? t('payments.form.dateHint') : undefined}
        max={addDays(today, TERM_DAYS)}
      />
      <ChipField
        control={control}
        name="birthType"
        label={t('payments.form.birthType')}
        options={BIRTH_TYPES.map((value) => ({ value, label: t(`payments.birthTypes.${value}`) }))}
      />
      {hasChildFields && isMultiple && (
        <PickerField
          control={control}
          name="babies"
          label={t('payments.form.babies')}
          options={listIntegers(2, MAX_BABIES).map((value) => ({ value, label: t(`payments.babyCounts.${value}`) }))}
        />
      )}
      {hasChildFields && (
        <PickerField
          control={control}
          name="childOrder"
          label={t(isMultiple ? 'payments.form.firstBabyOrder' : 'payments.form.childOrder')}
          options={listIntegers(1, MAX_CHILD_ORDER).map((value) => ({ value, label: describeChildOrder(value, t) }))}
        />
      )}
    </Card>
  );
}
