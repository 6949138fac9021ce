import { EMPLOYMENT_TYPES, parseTypedAmount, TAX_REGIMES } from '@botam/domain';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import Card from '../Card.js';
import ChipField from '../ChipField.js';
import Note from '../Note.js';
import TextField from '../TextField.js';

export default function IncomeCard({ form: { control, getValues, setValue }, stage }) {
  const { t, format } = useLocale();
  const [employment, taxRegime] = useWatch({ control, name: ['employment', 'taxRegime'] });
  const isSelfEmployed = employment === 'self_employed';
  const monthsHints = [t('payments.form.contributionMonthsHint')];
  if (stage.kind !== 'ended') monthsHints.push(t('payments.form.leaveMonthsHint'));

  // Digit grouping makes a missing or extra zero visible.
  function formatIncome() {
    const income = parseTypedAmount(getValues('monthlyIncome'));
    if (income !== null) setValue('monthlyIncome', format.number(income));
  }

  return (
    <Card title={t('payments.form.incomeTitle')}>
      <ChipField
        control={control}
        name="employment"
        label={t('payments.form.employment')}
        options={EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`payments.employments.${value}`) }))}
      />
      {isSelfEmployed && (
        <ChipField
          control={control}
          name="taxRegime"
          label={t('payments.form.taxRegime')}
          options={TAX_REGIMES.map((value) => ({ value, label: t(`payments.taxRegimes.${value}`) }))}
        />
      )}
      {employment === 'not_working' ? (
        <Note text={t('payments.notes.notWorking')} />
      ) : (
        <>
          <TextField
            control={control}
            name="monthlyIncome"
            label={t('payments.form.monthlyIncome')}
            hint={t(`payments.form.incomeHints.${isSelfEmployed ? taxRegime : employment}`)}
            inputMode="decimal"
            onLeave={formatIncome}
          />
          <TextField
            control={control}
            name="contributionMonths"
            label={t('payments.form.contributionMonths')}
            hint={monthsHints.join(' ')}
            inputMode="numeric"
          />
        </>
      )}
    </Card>
  );
}
