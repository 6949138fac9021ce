import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { estimatePayments, omitChildPayments } from '../index.js';
import { createRuleSet, getAmounts, getEstimate, getPayment, RULE_SETS } from './support/payments.js';

const NOT_WORKING = { employment: 'not_working' };
const SOLE_TRADER = { employment: 'self_employed' };
const SPECIAL_REGIME = { employment: 'self_employed', taxRegime: 'special' };
const TWINS = { birthType: 'multiple', babies: 2 };

describe('worked examples for 2026', () => {
  const examples = [
    ['an uninsured mother', NOT_WORKING, { childcare: 24_912 }],
    ['an employee', {}, { maternity: 1_360_800, childcare: 129_600 }],
    [
      'a complicated birth',
      { birthType: 'complicated' },
      { maternity: 1_360_800, maternity_top_up: 151_200, childcare: 129_600 },
    ],
    ['6 months of contributions', { contributionMonths: 6 }, { maternity: 680_400, childcare: 32_400 }],
    ['a sole trader', SOLE_TRADER, { maternity: 1_512_000, childcare: 144_000 }],
  ];
  for (const [title, inputs, expected] of examples) {
    test(`matches the amounts for ${title}`, () => {
      assert.deepEqual(getAmounts(inputs), { ...expected, birth_grant: 164_350 });
    });
  }

  test('pays 1,323,000 for a base of 350,000', () => {
    assert.equal(getAmounts({ ...SOLE_TRADER, monthlyIncome: 350_000 }).maternity, 1_323_000);
  });

  test("matches the ministry's 18-month total for an uninsured first child", () => {
    assert.equal(getEstimate(NOT_WORKING).totals.toEnd, 612_766);
  });

  test("matches the ministry's allowance for each child order", () => {
    const amounts = [1, 2, 3, 4, 9].map((childOrder) => getAmounts({ ...NOT_WORKING, childOrder }).childcare);
    assert.deepEqual(amounts, [24_912, 29_454, 33_952, 38_493, 38_493]);
  });
});

describe('the contribution base', () => {
  test('is capped at 7 minimum wages after the pension contribution', () => {
    assert.equal(getAmounts({ monthlyIncome: 650_000 }).maternity, 2_211_300);
    assert.equal(getAmounts({ monthlyIncome: 5_000_000 }).maternity, 2_249_100);
  });

  test('is raised to 1 minimum wage for an employee', () => {
    assert.equal(getAmounts({ monthlyIncome: 50_000 }).maternity, 321_300);
  });

  test('is one fifth of the income, without a floor, in the special regime', () => {
    assert.equal(getAmounts({ ...SPECIAL_REGIME, monthlyIncome: 100_000 }).maternity, 75_600);
  });

  test('caps the income before taking one fifth in the special regime', () => {
    assert.equal(getAmounts({ ...SPECIAL_REGIME, monthlyIncome: 1_000_000 }).maternity, 449_820);
  });

  test('ignores `taxRegime` for an employee', () => {
    assert.deepEqual(getAmounts({ taxRegime: 'special' }), getAmounts({}));
  });
});

describe('the maternity payment', () => {
  test('covers 170 days in a nuclear-test area', () => {
    assert.equal(getAmounts({ nuclearZone: true }).maternity, 1_836_000);
  });

  test('counts `monthsOfLast12` while childcare counts `contributionMonths`', () => {
    const { maternity, childcare } = getAmounts({ contributionMonths: 12, monthsOfLast12: 3 });
    assert.deepEqual([maternity, childcare], [340_200, 64_800]);
  });

  test('is omitted with its top-up when `monthsOfLast12` is 0', () => {
    const amounts = getAmounts({ contributionMonths: 12, monthsOfLast12: 0, birthType: 'complicated' });
    assert.deepEqual(Object.keys(amounts), ['birth_grant', 'childcare']);
  });

  test('rounds a fraction of a tenge up', () => {
    assert.equal(getAmounts({ monthlyIncome: 400_000.01 }).maternity, 1_360_801);
  });

  test('does not round up a floating-point error', () => {
    const ruleSet = createRuleSet('2026.1', { maternity: { daysAfter: 70, pensionRate: 0 } });
    assert.equal(getAmounts({ ...SOLE_TRADER, monthlyIncome: 210_000 }, [ruleSet]).maternity, 980_000);
  });

  test('lists each step of a capped amount', () => {
    const { steps } = getPayment('maternity', { monthlyIncome: 1_000_000, contributionMonths: 6 });
    assert.deepEqual(
      steps.map(({ code, amount }) => `${code} ${amount}`),
      ['base_salary 900000', 'base_cap 595000', 'average 297500', 'leave_days 1249500', 'pension 1124550'],
    );
  });
});

describe('the payments for a child', () => {
  test('floors insured childcare at the allowance, in hand', () => {
    assert.equal(getAmounts({ contributionMonths: 4 }).childcare, 24_912);
  });

  test('applies the childcare cap when it is below the base cap', () => {
    const ruleSet = createRuleSet('2026.1', { base: { capWages: 50 } });
    assert.equal(getAmounts({ monthlyIncome: 2_000_000 }, [ruleSet]).childcare, 214_200);
  });

  test('applies the floor to each twin separately', () => {
    assert.equal(getAmounts({ ...TWINS, contributionMonths: 5 }).childcare, 27_000 + 29_454);
  });

  test('gives each twin its own birth order for the grant', () => {
    assert.equal(getAmounts({ ...TWINS, childOrder: 3 }).birth_grant, 164_350 + 272_475);
  });

  test('pays the top-up once for triplets', () => {
    assert.equal(getAmounts({ birthType: 'multiple', babies: 3 }).maternity_top_up, 151_200);
  });

  test('pays the large-family allowance from the fourth child', () => {
    const amounts = [3, 4, 5, 6, 7, 8, 10].map((childOrder) => getAmounts({ childOrder }).large_family);
    assert.deepEqual(amounts, [undefined, 69_330, 86_673, 104_017, 121_360, 138_400, 173_000]);
  });

  test('counts both twins towards a large family', () => {
    assert.equal(getAmounts({ ...TWINS, childOrder: 3 }).large_family, 69_330);
  });
});

test('defaults the optional inputs, with 2 babies for a multiple birth', () => {
  const inputs = {
    ...SOLE_TRADER,
    monthlyIncome: 400_000,
    contributionMonths: 24,
    birthType: 'multiple',
    date: '2026-06-15',
  };
  assert.deepEqual(estimatePayments(inputs, RULE_SETS), getEstimate({ ...SOLE_TRADER, ...TWINS }));
});

test('omitChildPayments totals only the leave payments', () => {
  const { payments, totals } = omitChildPayments(getEstimate({ birthType: 'complicated', childOrder: 4 }));
  assert.deepEqual(
    payments.map(({ kind }) => kind),
    ['maternity', 'maternity_top_up'],
  );
  assert.equal(totals.toEnd, 1_512_000);
});

describe('a rule set with no deductions and 12 months of childcare', () => {
  const ruleSets = [
    createRuleSet('2026.1', {
      base: { employeePensionRate: 0, floorWages: 0 },
      maternity: { rate: 0.75, pensionRate: 0 },
      childcare: { pensionRate: 0, durationMonths: 12 },
    }),
  ];

  test('gives maternity = min(income, cap) × rate × leave days / 30', () => {
    for (const monthlyIncome of [50_000, 400_000, 900_000]) {
      const expected = (Math.min(monthlyIncome, 595_000) * 0.75 * 126) / 30;
      assert.equal(getAmounts({ monthlyIncome }, ruleSets).maternity, expected);
    }
  });

  test('gives childcare = max(floor, income × rate)', () => {
    for (const monthlyIncome of [50_000, 400_000]) {
      assert.equal(getAmounts({ monthlyIncome }, ruleSets).childcare, Math.max(24_912, monthlyIncome * 0.4));
    }
  });

  test('ends the payments at the first birthday', () => {
    const { totals } = getEstimate({}, ruleSets);
    assert.equal(totals.toEnd, totals.toFirstBirthday);
  });
});
