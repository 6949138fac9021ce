import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { hasNewerRules, isEarlierRuleSetUsed, mergeEqualMonths } from '../index.js';
import { createRuleSet, getEstimate, getPayment, RULE_SETS, RULES_2025 } from './support/payments.js';

const WITH_2027 = [...RULE_SETS, createRuleSet('2027.1', { indicators: { mrp: 5000 }, childcare: { rate: 0.5 } })];

describe('dates', () => {
  test('counts the maternity deadline from the first day of leave', () => {
    const { applyFrom, applyBy } = getPayment('maternity');
    assert.deepEqual([applyFrom, applyBy], ['2026-04-06', '2027-04-06']);
  });

  test('starts leave 91 days early in a nuclear-test area', () => {
    assert.equal(getPayment('maternity', { nuclearZone: true }).applyFrom, '2026-03-16');
  });

  test('counts leave from `dueDate` when the birth was late', () => {
    assert.equal(getPayment('maternity', { date: '2026-06-25', dueDate: '2026-06-15' }).applyFrom, '2026-04-06');
  });

  test('starts leave on the birth date when the birth precedes the planned leave', () => {
    assert.equal(getPayment('maternity', { date: '2026-03-30', dueDate: '2026-06-15' }).applyFrom, '2026-03-30');
  });

  test('clamps a deadline to the last day of a shorter month', () => {
    assert.equal(getPayment('birth_grant', { date: '2026-08-31' }).applyBy, '2028-02-29');
  });

  test('gives the large-family allowance no deadline', () => {
    assert.equal(getPayment('large_family', { childOrder: 4 }).applyBy, null);
  });

  test('expects a budget transfer 7 to 14 days after 7 working days', () => {
    assert.deepEqual(getPayment('birth_grant').window, { from: '2026-07-01', to: '2026-07-08' });
  });

  test('expects a Fund transfer 7 to 14 days after 8 working days', () => {
    assert.deepEqual(getPayment('childcare').window, { from: '2026-07-02', to: '2026-07-09' });
  });

  test('lists consecutive months, including those without a transfer', () => {
    assert.deepEqual(mergeEqualMonths(getEstimate().months), [
      { from: '2026-04', to: '2026-04', amount: 1_360_800 },
      { from: '2026-05', to: '2026-06', amount: 0 },
      { from: '2026-07', to: '2026-07', amount: 164_350 + 129_600 },
      { from: '2026-08', to: '2027-12', amount: 129_600 },
    ]);
  });

  test('counts 12 instalments to the first birthday', () => {
    assert.equal(getEstimate().totals.toFirstBirthday, 1_360_800 + 164_350 + 12 * 129_600);
  });
});

describe('rule set selection', () => {
  test('uses the leave year for maternity and the birth year for the grant', () => {
    const { payments } = getEstimate({ date: '2026-02-01' });
    assert.deepEqual(
      payments.map(({ ruleVersion }) => ruleVersion),
      ['2025.1', '2026.1', '2026.1'],
    );
  });

  test('labels the 2026 figures of a birth in 2027', () => {
    const { payments } = getEstimate({ date: '2027-02-26' });
    assert.deepEqual(
      payments.map((payment) => [payment.amount, payment.ruleVersion, isEarlierRuleSetUsed(payment)]),
      [
        [1_360_800, '2026.1', false],
        [164_350, '2026.1', true],
        [129_600, '2026.1', true],
      ],
    );
  });

  test('uses a 2027 set once it is published', () => {
    assert.equal(getPayment('birth_grant', { date: '2027-02-26' }, WITH_2027).amount, 190_000);
  });

  test('compares editions as numbers', () => {
    const ruleSets = [createRuleSet('2026.10'), createRuleSet('2026.9')];
    assert.deepEqual(getEstimate({}, ruleSets).ruleVersions, ['2026.10']);
  });

  test("takes the length of leave from the leave year's set", () => {
    const ruleSets = [...RULE_SETS, createRuleSet('2027.1', { maternity: { daysBefore: 84 } })];
    assert.equal(getPayment('maternity', { date: '2027-02-26' }, ruleSets).applyFrom, '2026-12-18');
  });

  test('prices each allowance instalment by its own year', () => {
    assert.deepEqual(getPayment('childcare', { employment: 'not_working', date: '2025-10-15' }).periods, [
      { year: 2025, ruleVersion: '2025.1', amount: 22_649, count: 3 },
      { year: 2026, ruleVersion: '2026.1', amount: 24_912, count: 12 },
      { year: 2027, ruleVersion: '2026.1', amount: 24_912, count: 3 },
    ]);
  });

  test("reports January's allowance as the `amount` of a birth in mid-December", () => {
    assert.equal(getPayment('childcare', { employment: 'not_working', date: '2025-12-15' }).amount, 24_912);
  });

  test("keeps the birth year's insured amount until a later floor exceeds it", () => {
    const { periods } = getPayment('childcare', { contributionMonths: 5 }, WITH_2027);
    assert.deepEqual(
      periods.map(({ amount }) => amount),
      [27_000, 28_800],
    );
  });

  test('returns no payments for a date before every set', () => {
    const { payments, missingYear } = getEstimate({ date: '2024-11-10' });
    assert.deepEqual({ payments, missingYear }, { payments: [], missingYear: 2024 });
  });

  test('omits only maternity when just the leave precedes every set', () => {
    const { payments, missingYear } = getEstimate({ date: '2025-01-20' });
    assert.deepEqual([payments.map(({ kind }) => kind), missingYear], [['birth_grant', 'childcare'], 2024]);
  });

  test('returns no payments when `ruleSets` is empty', () => {
    assert.deepEqual(getEstimate({}, []).payments, []);
  });
});

describe('hasNewerRules', () => {
  const estimate = getEstimate({ date: '2027-02-26' });
  const cases = [
    ['the same sets', RULE_SETS, false],
    ['a later edition', [createRuleSet('2026.2')], true],
    ['a set for a year that had none', WITH_2027, true],
    ['a set for a year after the last payment', [...RULE_SETS, createRuleSet('2029.1')], false],
    ['a cache that is older than the estimate', [RULES_2025], false],
    ['an empty cache', [], false],
  ];
  for (const [title, ruleSets, expected] of cases) {
    test(`is ${expected} for ${title}`, () => assert.equal(hasNewerRules(estimate, ruleSets), expected));
  }

  test('is true when `missingYear` gains a set', () => {
    assert.equal(hasNewerRules(getEstimate({ date: '2025-01-20' }), [createRuleSet('2024.1'), ...RULE_SETS]), true);
  });
});
