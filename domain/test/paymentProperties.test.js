import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  BIRTH_TYPES,
  changesSchema,
  EMPLOYMENT_TYPES,
  MAX_BABIES,
  MAX_CHILD_ORDER,
  RULE_SET_PARAMETERS,
  saveCalculation,
  TAX_REGIMES,
} from '../index.js';
import { createCalculation, createRuleSet, getAmounts, getEstimate, RULES_2026 } from './support/payments.js';

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 2026, numRuns: 150 });
const sumAmounts = (items) => items.reduce((sum, { amount }) => sum + amount, 0);

const anyIncome = fc.oneof(fc.nat(100_000_000), fc.nat(4_999_999_999)).map((tiyn) => tiyn / 100);
const anyDateFrom = (firstDate, dayCount) => fc.nat(dayCount).map((days) => addDays(firstDate, days));

const createInputsArbitrary = (overrides) =>
  fc.record({
    employment: fc.constantFrom(...EMPLOYMENT_TYPES),
    taxRegime: fc.constantFrom(...TAX_REGIMES),
    monthlyIncome: anyIncome,
    contributionMonths: fc.nat(24),
    birthType: fc.constantFrom(...BIRTH_TYPES),
    babies: fc.integer({ min: 1, max: MAX_BABIES }),
    childOrder: fc.integer({ min: 1, max: MAX_CHILD_ORDER }),
    nuclearZone: fc.boolean(),
    date: anyDateFrom('2025-06-01', 1000),
    ...overrides,
  });
const anyInputs = createInputsArbitrary();
const anyInputsIn2026 = createInputsArbitrary({ date: anyDateFrom('2026-05-01', 240) });

const createRecordArbitrary = (object, toArbitrary) =>
  fc.record(Object.fromEntries(Object.entries(object).map(([key, value]) => [key, toArbitrary(value)])));
const anyParameter = ({ min, max, step }) =>
  fc.integer({ min: Math.round(min / step), max: Math.round(max / step) }).map((count) => count / Math.round(1 / step));
const anyRuleSet = createRecordArbitrary(RULE_SET_PARAMETERS, (group) => createRecordArbitrary(group, anyParameter))
  .filter(({ timing }) => timing.transferMinDays <= timing.transferMaxDays)
  .map((parameters) => createRuleSet('2025.1', parameters));

function assertNeverLess(lowerInputs, higherInputs) {
  const higherAmounts = getAmounts(higherInputs);
  for (const [kind, amount] of Object.entries(getAmounts(lowerInputs))) assert.ok(higherAmounts[kind] >= amount, kind);
}

test('more income never pays less', () => {
  assertProperty(anyInputs, fc.nat(300_000), (inputs, increase) =>
    assertNeverLess(inputs, { ...inputs, monthlyIncome: inputs.monthlyIncome + increase }),
  );
});

test('more months of contributions never pay less', () => {
  assertProperty(anyInputs, fc.nat(24), (inputs, months) =>
    assertNeverLess({ ...inputs, contributionMonths: Math.min(months, inputs.contributionMonths) }, inputs),
  );
});

test('the 2026 caps hold', () => {
  assertProperty(anyInputsIn2026, (inputs) => {
    const { maternity = 0, childcare } = getAmounts(inputs, [RULES_2026]);
    assert.ok(maternity <= (inputs.nuclearZone ? 3_034_500 : 2_249_100));
    assert.ok(childcare <= 214_200 * inputs.babies);
  });
});

test('childcare is never below the uninsured allowance, under any valid rule set', () => {
  assertProperty(anyInputs, anyRuleSet, (inputs, ruleSet) => {
    const allowance = getAmounts({ ...inputs, employment: 'not_working' }, [ruleSet]).childcare;
    assert.ok(getAmounts(inputs, [ruleSet]).childcare >= allowance);
  });
});

test("an employee's amounts equal the law's formulas in integer arithmetic", () => {
  assertProperty(
    fc.integer({ min: 94_445, max: 661_111 }),
    fc.integer({ min: 1, max: 24 }),
    (monthlyIncome, months) => {
      const { maternity, childcare } = getAmounts({ monthlyIncome, contributionMonths: months });
      assert.equal(maternity, Math.ceil((monthlyIncome * 81 * Math.min(months, 12) * 126) / (100 * 12 * 30)));
      assert.equal(childcare, Math.max(24_912, Math.ceil((monthlyIncome * 81 * months * 4) / (1000 * 24))));
    },
  );
});

test('the months add up to the total, under any valid rule set', () => {
  assertProperty(anyInputs, anyRuleSet, (inputs, ruleSet) => {
    const { payments, months, totals } = getEstimate(inputs, [ruleSet]);
    const periodTotal = payments
      .flatMap(({ periods }) => periods)
      .reduce((sum, { amount, count }) => sum + amount * count, 0);
    assert.deepEqual([sumAmounts(months), totals.toEnd], [periodTotal, periodTotal]);
  });
});

test('the months up to the first birthday add up to its total, with or without the birthday month', () => {
  assertProperty(anyInputs, (inputs) => {
    const { months, totals } = getEstimate(inputs);
    const birthdayMonth = addMonths(inputs.date, 12).slice(0, 7);
    assert.ok(totals.toFirstBirthday >= sumAmounts(months.filter(({ month }) => month < birthdayMonth)));
    assert.ok(totals.toFirstBirthday <= sumAmounts(months.filter(({ month }) => month <= birthdayMonth)));
  });
});

test('every estimate can be saved, under any valid rule set', () => {
  assertProperty(anyInputs, anyRuleSet, (inputs, ruleSet) => {
    const change = saveCalculation(
      randomUUID(),
      createCalculation(inputs, [ruleSet]),
      new Date('2027-01-07T07:00:00Z'),
    );
    assert.deepEqual(changesSchema.parse({ changes: [change] }).changes, [change]);
  });
});
