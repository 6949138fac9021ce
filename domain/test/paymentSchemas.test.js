import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildCalculatorSchema, fieldErrors, ruleSetSchema } from '../index.js';
import { EMPLOYEE_INPUTS } from './support/paymentInputs.js';
import { overrideRules, RULE_SETS, RULES_2026 } from './support/payments.js';

describe('ruleSetSchema', () => {
  const getErrors = (ruleSet) => fieldErrors(ruleSetSchema.safeParse(ruleSet).error);

  test('accepts the shipped sets unchanged', () => {
    assert.deepEqual(ruleSetSchema.array().parse(RULE_SETS), RULE_SETS);
  });

  const mistakes = [
    ['a percentage typed for a rate', 'childcare', 'rate', 40, 'too_big'],
    ['tenge typed for an MRP multiple', 'allowance', 'firstChildMrp', 24_912, 'too_big'],
    ['an extra zero in the MRP', 'indicators', 'mrp', 43_250, 'too_big'],
    ['a missing zero in the minimum wage', 'indicators', 'minimumWage', 8500, 'too_small'],
    ['a fractional day count', 'maternity', 'daysAfter', 56.5, 'invalid'],
    ['a missing parameter', 'base', 'capWages', undefined, 'required'],
    ['a window that ends before it starts', 'timing', 'transferMaxDays', 3, 'too_small'],
  ];
  for (const [title, group, field, value, expected] of mistakes) {
    test(`rejects ${title}`, () => {
      const ruleSet = overrideRules('2026.1', { [group]: { [field]: value } });
      assert.deepEqual(getErrors(ruleSet), { [`${group}.${field}`]: expected });
    });
  }

  test('rejects a version of another year', () => {
    assert.deepEqual(getErrors({ ...RULES_2026, year: 2027 }), { version: 'invalid' });
  });
});

describe('the calculator form', () => {
  const TYPED_VALUES = {
    ...EMPLOYEE_INPUTS,
    monthlyIncome: '400000',
    contributionMonths: '24',
    monthsOfLast12: '',
    date: '15.06.2026',
  };
  const parseForm = (values, stage = { kind: 'none' }) =>
    buildCalculatorSchema('2027-01-07', stage).safeParse({ ...TYPED_VALUES, ...values });

  const equivalentValues = [
    { monthlyIncome: '400 000' },
    { monthlyIncome: '400\u00a0000' },
    { monthlyIncome: '400000 ₸' },
    { monthlyIncome: '400 000,00' },
    { monthlyIncome: ' 400 тыс' },
    { contributionMonths: ' 24 Месяца' },
    { contributionMonths: '24 ай' },
    { date: '15 июня 2026' },
  ];
  for (const values of equivalentValues) {
    test(`parses ${JSON.stringify(values)} like clean input`, () =>
      assert.deepEqual(parseForm(values).data, EMPLOYEE_INPUTS));
  }

  const invalidValues = [
    ['monthlyIncome', '', 'required'],
    ['monthlyIncome', '-1', 'income_negative'],
    ['monthlyIncome', '− 400 000', 'income_negative'],
    ['monthlyIncome', '100 000 000', 'income_too_big'],
    ['monthlyIncome', 'много', 'income_unreadable'],
    ['contributionMonths', '25', 'months_of_24'],
    ['contributionMonths', '-1', 'months_of_24'],
    ['contributionMonths', '1,5', 'months_of_24'],
    ['contributionMonths', '2 года', 'months_of_24'],
    ['monthsOfLast12', '13', 'months_of_12'],
    ['monthsOfLast12', '11', 'recent_months_too_few'],
    ['date', '31.02.2027', 'date_unreadable'],
    ['date', '26.02.2072', 'due_too_far'],
  ];
  for (const [name, text, expected] of invalidValues) {
    test(`rejects ${name} "${text}" with ${expected}`, () => {
      assert.deepEqual(fieldErrors(parseForm({ [name]: text }).error), { [name]: expected });
    });
  }

  test('rejects more recent months than `contributionMonths`', () => {
    const { error } = parseForm({ contributionMonths: '6', monthsOfLast12: '7' });
    assert.deepEqual(fieldErrors(error), { monthsOfLast12: 'recent_months_too_many' });
  });

  test('accepts the lowest and the highest income', () => {
    const incomes = ['0', '99 999 999,99'].map((monthlyIncome) => parseForm({ monthlyIncome }).data.monthlyIncome);
    assert.deepEqual(incomes, [0, 99_999_999.99]);
  });

  test('ignores the hidden income fields when not working', () => {
    const { data } = parseForm({ employment: 'not_working', monthlyIncome: '-5', contributionMonths: '' });
    assert.deepEqual([data.monthlyIncome, data.contributionMonths], [0, 0]);
  });

  test('ignores the hidden baby count for a single birth', () => {
    assert.equal(parseForm({ babies: 3 }).data.babies, 1);
  });

  test("adds the profile's due date only for the profile's birth date", () => {
    const stage = { kind: 'baby', birthDate: '2026-06-15', dueDate: '2026-06-05' };
    const dueDates = ['15.06.2026', '16.06.2026'].map((date) => parseForm({ date }, stage).data.dueDate);
    assert.deepEqual(dueDates, ['2026-06-05', null]);
  });
});
