import { createStep } from './arithmetic.js';

function calculateSpecialRegimeBase(income, { base: rules, indicators: { minimumWage } }) {
  const countedIncome = Math.min(income, rules.capWages * minimumWage);
  const base = countedIncome * rules.specialRegimeRate;
  const steps = [];
  if (countedIncome < income) steps.push(createStep('base_cap', { wages: rules.capWages, minimumWage }, countedIncome));
  steps.push(createStep('base_special', { value: countedIncome, percent: rules.specialRegimeRate * 100 }, base));
  return { base, steps };
}

function calculateBase({ employment, taxRegime, monthlyIncome }, ruleSet) {
  if (employment === 'self_employed' && taxRegime === 'special') {
    return calculateSpecialRegimeBase(monthlyIncome, ruleSet);
  }
  const { employeePensionRate, floorWages, capWages } = ruleSet.base;
  const { minimumWage } = ruleSet.indicators;
  const isEmployee = employment === 'employee';
  const income = isEmployee ? monthlyIncome * (1 - employeePensionRate) : monthlyIncome;
  const base = Math.min(Math.max(income, floorWages * minimumWage), capWages * minimumWage);

  const steps = [
    isEmployee
      ? createStep('base_salary', { value: monthlyIncome, percent: employeePensionRate * 100 }, income)
      : createStep('base_declared', {}, income),
  ];
  if (base < income) steps.push(createStep('base_cap', { wages: capWages, minimumWage }, base));
  if (base > income) steps.push(createStep('base_floor', { wages: floorWages, minimumWage }, base));
  return { base, steps };
}

/**
 * Averages the monthly contribution base over `averagingMonths`, of which `paidMonths` had contributions.
 * `factors` divided by `averagingMonths` is the exact value, for `roundUpProduct`; `value` approximates it.
 */
export function calculateAverageBase(inputs, ruleSet, { paidMonths, averagingMonths }) {
  const { base, steps } = calculateBase(inputs, ruleSet);
  const months = Math.min(paidMonths, averagingMonths);
  const value = (base * months) / averagingMonths;
  return {
    value,
    factors: [base, months],
    steps: [...steps, createStep('average', { value: base, months, averagingMonths }, value)],
  };
}
