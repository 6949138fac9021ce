import { getApplicationPeriod } from './application.js';
import { createStep, roundUpProduct, sumAmounts } from './arithmetic.js';
import { calculateAverageBase } from './base.js';
import { findRuleSet, getYear } from './ruleVersions.js';
import { buildYearlyPeriods, getFirstFullMonthYear, getTransferWindow } from './schedule.js';

const CHILD_ORDER_FIELDS = { 1: 'firstChildMrp', 2: 'secondChildMrp', 3: 'thirdChildMrp' };
const FAMILY_SIZE_FIELDS = { 4: 'fourChildrenMrp', 5: 'fiveChildrenMrp', 6: 'sixChildrenMrp', 7: 'sevenChildrenMrp' };
const LARGE_FAMILY_MIN_CHILDREN = 4;

const createMrpStep = (code, operands, multiple, { indicators: { mrp } }) =>
  createStep(code, { ...operands, multiple, mrp }, roundUpProduct([multiple, mrp]));

/** Returns one step per baby, priced by birth order from `multiples`, a group of `ruleSet`. */
const listChildSteps = ({ childOrder, babies }, multiples, ruleSet) =>
  Array.from({ length: babies }, (_, index) => childOrder + index).map((order) =>
    createMrpStep('child_mrp', { order }, multiples[CHILD_ORDER_FIELDS[order] ?? 'laterChildMrp'], ruleSet),
  );

function buildBirthGrant(inputs, ruleSet) {
  const steps = listChildSteps(inputs, ruleSet.birthGrant, ruleSet);
  const pricing = { amount: sumAmounts(steps), year: getYear(inputs.date), ruleVersion: ruleSet.version };
  return {
    kind: 'birth_grant',
    ...pricing,
    frequency: 'once',
    payer: 'budget',
    periods: [{ ...pricing, count: 1 }],
    steps,
  };
}

/** Builds a monthly payment that is re-priced each calendar year as the sum of `listSteps(ruleSet)`. */
function buildMonthlyPayment({ date }, birthRuleSet, ruleSets, listSteps) {
  const year = getFirstFullMonthYear(date);
  const ruleSet = findRuleSet(ruleSets, year);
  const steps = listSteps(ruleSet);
  const periods = buildYearlyPeriods({
    birthDate: date,
    monthCount: birthRuleSet.childcare.durationMonths,
    ruleSets,
    getAmount: (yearRuleSet) => sumAmounts(listSteps(yearRuleSet)),
  });
  return { amount: sumAmounts(steps), year, ruleVersion: ruleSet.version, frequency: 'monthly', periods, steps };
}

/** Returns the monthly amount for one child that the contributions earn, before the allowance floor. */
function calculateInsuredChildcare(inputs, ruleSet) {
  const { rate, pensionRate, averagingMonths, capWages } = ruleSet.childcare;
  const { minimumWage } = ruleSet.indicators;
  const average = calculateAverageBase(inputs, ruleSet, { paidMonths: inputs.contributionMonths, averagingMonths });
  const amount = Math.min(
    roundUpProduct([...average.factors, rate, 1 - pensionRate], averagingMonths),
    roundUpProduct([capWages, minimumWage, rate, 1 - pensionRate]),
  );

  const counted = Math.min(average.value, capWages * minimumWage);
  const steps = [...average.steps];
  if (counted < average.value) steps.push(createStep('base_cap', { wages: capWages, minimumWage }, counted));
  steps.push(createStep('rate', { value: counted, percent: rate * 100 }, counted * rate));
  steps.push(createStep('pension', { value: counted * rate, percent: pensionRate * 100 }, amount));
  return { amount, steps };
}

function applyAllowanceFloor(insuredAmount, allowanceStep) {
  if (allowanceStep.amount > insuredAmount) return { ...allowanceStep, code: 'child_floor' };
  return createStep('child_insured', { order: allowanceStep.operands.order }, insuredAmount);
}

function buildChildcare(inputs, ruleSet, ruleSets) {
  const listAllowanceSteps = (yearRuleSet) => listChildSteps(inputs, yearRuleSet.allowance, yearRuleSet);
  if (inputs.contributionMonths === 0) {
    return {
      kind: 'childcare',
      payer: 'budget',
      ...buildMonthlyPayment(inputs, ruleSet, ruleSets, listAllowanceSteps),
    };
  }

  const insured = calculateInsuredChildcare(inputs, ruleSet);
  const monthly = buildMonthlyPayment(inputs, ruleSet, ruleSets, (yearRuleSet) =>
    listAllowanceSteps(yearRuleSet).map((step) => applyAllowanceFloor(insured.amount, step)),
  );
  return {
    ...monthly,
    kind: 'childcare',
    payer: 'fund',
    // The birth date decides the insured amount. Only its floor follows each instalment's year.
    year: getYear(inputs.date),
    ruleVersion: ruleSet.version,
    steps: [...insured.steps, ...monthly.steps],
  };
}

function buildLargeFamilyAllowance(inputs, ruleSet, ruleSets, childCount) {
  const monthly = buildMonthlyPayment(inputs, ruleSet, ruleSets, (yearRuleSet) => {
    const { largeFamily } = yearRuleSet;
    const multiple = largeFamily[FAMILY_SIZE_FIELDS[childCount]] ?? largeFamily.perChildFromEightMrp * childCount;
    return [createMrpStep('family_mrp', { childCount }, multiple, yearRuleSet)];
  });
  return { kind: 'large_family', payer: 'budget', ...monthly };
}

/** Lists the payments that follow the birth. `ruleSet` is the one that applies on `inputs.date`. */
export function listChildPayments(inputs, ruleSet, ruleSets) {
  const payments = [buildBirthGrant(inputs, ruleSet), buildChildcare(inputs, ruleSet, ruleSets)];
  const childCount = inputs.childOrder + inputs.babies - 1;
  if (childCount >= LARGE_FAMILY_MIN_CHILDREN) {
    payments.push(buildLargeFamilyAllowance(inputs, ruleSet, ruleSets, childCount));
  }
  return payments.map((payment) => ({
    ...payment,
    ...getApplicationPeriod(payment.kind, { birthDate: inputs.date, decidingDate: inputs.date }, ruleSet),
    window: getTransferWindow(inputs.date, payment.payer, ruleSet),
  }));
}
