import { estimatePayments, PAYMENT_KINDS } from '../payments/estimate.js';
import { ruleSetSchema } from '../payments/ruleSet.js';
import { compareRuleVersions, findLatestRuleSet } from '../payments/ruleVersions.js';

const INSURED = { employment: 'employee', contributionMonths: 24, birthType: 'normal' };

// Between them they reach the income floor and cap, the top-up, and every kind of payment.
const SAMPLE_MOTHERS = {
  employee: { ...INSURED, monthlyIncome: 400_000 },
  highEarner: { ...INSURED, monthlyIncome: 1_500_000, birthType: 'multiple', childOrder: 2 },
  soleTrader: { ...INSURED, employment: 'self_employed', monthlyIncome: 50_000, contributionMonths: 12 },
  notWorking: { employment: 'not_working', birthType: 'normal', childOrder: 4 },
};

/** Copies the parameters of `source`, if any, to `year`, as the edition after the highest in `existingVersions`. */
export function startRuleSet(source, year, existingVersions) {
  const editions = existingVersions
    .filter((version) => version.startsWith(`${year}.`))
    .map((version) => Number(version.split('.')[1]) || 0);
  return { ...source, year, version: `${year}.${Math.max(0, ...editions) + 1}` };
}

function compareAmounts(inputs, ruleSetsBefore, ruleSetsAfter) {
  const before = estimatePayments(inputs, ruleSetsBefore).payments;
  const after = estimatePayments(inputs, ruleSetsAfter).payments;
  const findAmount = (payments, kind) => payments.find((payment) => payment.kind === kind)?.amount ?? null;

  return PAYMENT_KINDS.map((kind) => ({ kind, before: findAmount(before, kind), after: findAmount(after, kind) })).filter(
    (row) => row.before !== null || row.after !== null,
  );
}

/**
 * Estimates the sample mothers' payments for a birth on 1 July of the draft's year, without and with the draft.
 * `previous` is the published set that precedes it, and `successor` a later published edition of the same year.
 * Returns null when `draft` is not a valid rule set.
 */
export function compareRuleSet(draft, publishedRuleSets) {
  const { data: ruleSet } = ruleSetSchema.safeParse(draft);
  if (!ruleSet) return null;

  const earlier = publishedRuleSets.filter(({ version }) => compareRuleVersions(version, ruleSet.version) < 0);
  const laterEditions = publishedRuleSets.filter(
    ({ year, version }) => year === ruleSet.year && compareRuleVersions(version, ruleSet.version) > 0,
  );
  const samples = Object.entries(SAMPLE_MOTHERS).map(([name, inputs]) => ({
    name,
    payments: compareAmounts({ ...inputs, date: `${ruleSet.year}-07-01` }, earlier, [...earlier, ruleSet]),
  }));
  return { samples, previous: findLatestRuleSet(earlier), successor: findLatestRuleSet(laterEditions) };
}
