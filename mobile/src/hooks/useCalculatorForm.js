import { buildCalculatorSchema, toTypedDate } from '@botam/domain';
import { useEffect, useMemo } from 'react';
import { useDraftForm } from './useDraftForm.js';
import { useLocale } from './useLocale.js';
import { useToday } from './useToday.js';

const EMPTY_VALUES = {
  employment: 'employee',
  taxRegime: 'sole_trader',
  monthlyIncome: '',
  contributionMonths: '',
  monthsOfLast12: '',
  birthType: 'normal',
  babies: 2,
  childOrder: 1,
  nuclearZone: false,
  date: '',
};

function toFormValues({ dueDate, ...inputs }, format) {
  const hasIncome = inputs.employment !== 'not_working';
  return {
    ...inputs,
    monthlyIncome: hasIncome ? format.number(inputs.monthlyIncome) : '',
    contributionMonths: hasIncome ? String(inputs.contributionMonths) : '',
    monthsOfLast12: String(inputs.monthsOfLast12 ?? ''),
    babies: Math.max(inputs.babies, EMPTY_VALUES.babies),
    date: toTypedDate(inputs.date),
  };
}

function getProfileValues({ birthDate, dueDate, babies }) {
  const date = birthDate ?? dueDate;
  if (!date) return {};
  if (babies.length > 1) return { date: toTypedDate(date), birthType: 'multiple', babies: babies.length };
  return { date: toTypedDate(date) };
}

/** Returns the calculator's form. Its values come from the draft, else from `stage`, else from `savedInputs`. */
export function useCalculatorForm(stage, savedInputs) {
  const { format } = useLocale();
  const today = useToday();
  const schema = useMemo(() => buildCalculatorSchema(today, stage), [today, stage]);
  const profileValues = useMemo(() => {
    const values = getProfileValues(stage);
    return { ...values, profileKey: JSON.stringify(values) };
  }, [stage]);

  const initialValues = savedInputs ? toFormValues(savedInputs, format) : EMPTY_VALUES;
  const { form } = useDraftForm('calculator', schema, { ...initialValues, ...profileValues });

  // `profileKey` records the profile that the draft started from. A later birth or corrected date overrides the draft.
  useEffect(() => {
    if (form.getValues('profileKey') === profileValues.profileKey) return;
    for (const [name, value] of Object.entries(profileValues)) form.setValue(name, value);
  }, [form, profileValues]);

  return form;
}
