import { estimatePayments, LANGUAGES, omitChildPayments } from '@botam/domain';
import rules from '../../content/rule-sets/2026.json';
import { createI18n } from '../src/i18n/createI18n.js';
import { createFormat } from '../src/i18n/format.js';
import { buildEstimatePage } from '../src/services/payments/estimatePage.js';

const TODAY = '2027-01-07';
const INPUTS = {
  employment: 'employee',
  taxRegime: 'sole_trader',
  monthlyIncome: 400_000,
  contributionMonths: 24,
  monthsOfLast12: null,
  birthType: 'normal',
  childOrder: 1,
  date: '2027-02-26',
};

function createCalculation(overrides) {
  const inputs = { ...INPUTS, ...overrides };
  return { inputs, result: estimatePayments(inputs, [rules]) };
}

/** The PDF page holds every text of the result screen, with each row expanded. */
function renderPage(calculation, language = 'ru') {
  const { t } = createI18n(language);
  const locale = { t, language, format: createFormat({ t, language, today: TODAY }) };
  return buildEstimatePage(calculation, locale, TODAY).replaceAll('\u00a0', ' ');
}

const CASES = [
  ['the arithmetic', { contributionMonths: 6 }, '360 000 ₸ × 6 мес. ÷ 12'],
  ['fractions of a tenge in a step', { monthlyIncome: 333_333 }, '299 999,70 ₸'],
  ['that no limit applied', { employment: 'self_employed' }, 'Потолок и минимум на сумму не повлияли'],
  ['the base cap', { employment: 'self_employed', taxRegime: 'special', monthlyIncome: 900_000 }, 'выше потолка'],
  ['the base floor', { monthlyIncome: 50_000 }, 'считаем от минимума'],
  ['the childcare floor', { contributionMonths: 2 }, 'Минимум на 1-го ребёнка'],
  ['the assumption of recent months', { contributionMonths: 10 }, 'в самые последние месяцы'],
  ['why maternity is missing', { contributionMonths: 10, monthsOfLast12: 0 }, 'нужны отчисления за год до декрета'],
  ['the advice to ask the Fund', { employment: 'not_working' }, 'уточните в Фонде'],
  ['a leave year without rules', { date: '2026-01-20' }, 'Декрет начался в 2025 году'],
  ['a window across two months', { date: '2026-12-10' }, '28 декабря 2026 – 4 января 2027'],
  ['that a large family gets no back pay', { birthType: 'multiple', babies: 2, childOrder: 4 }, 'не доплачивают'],
];

test.each(CASES)('states %s', (title, inputs, expected) => {
  expect(renderPage(createCalculation(inputs))).toContain(expected);
});

test.each(LANGUAGES)('leaves no untranslated key or placeholder in %s', (language) => {
  for (const [, inputs] of CASES) {
    expect(renderPage(createCalculation(inputs), language)).not.toMatch(/payments\.|\{\{|undefined|NaN/);
  }
});

test('does not mention a child once the child payments are omitted', () => {
  const { inputs, result } = createCalculation({ birthType: 'multiple', babies: 4 });

  expect(renderPage({ inputs, result: omitChildPayments(result) })).not.toMatch(/ребён|малыш|рождени/i);
});
