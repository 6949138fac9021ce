import { isEarlierRuleSetUsed, mergeEqualMonths } from '@botam/domain';

export const hasChildPayments = ({ payments }) => payments.some(({ kind }) => kind === 'childcare');

export function describeChildOrder(order, t) {
  return t([`payments.childOrders.${order}`, 'payments.childOrders.other'], { order });
}

/** Summarizes the inputs in one line. The child order is omitted when `result` has no payments for a child. */
export function describeInputs({ inputs, result }, { t, format }) {
  const isSelfEmployed = inputs.employment === 'self_employed';
  const parts = [
    t(isSelfEmployed ? `payments.taxRegimes.${inputs.taxRegime}` : `payments.employments.${inputs.employment}`),
  ];
  if (inputs.employment !== 'not_working') {
    parts.push(format.money(inputs.monthlyIncome), format.span({ months: inputs.contributionMonths }));
  }
  if (hasChildPayments(result)) {
    parts.push(describeChildOrder(inputs.childOrder, t).toLowerCase());
    if (inputs.babies > 1) parts.push(t(`payments.babyCounts.${inputs.babies}`).toLowerCase());
  }
  parts.push(t('payments.birthOn', { date: format.date(inputs.date) }));
  return parts.join('\u00a0· ');
}

function getContributionNoteKey({ employment, contributionMonths, monthsOfLast12 }) {
  if (employment === 'not_working') return 'payments.notes.notWorking';
  if (contributionMonths === 0 || monthsOfLast12 === 0) return 'payments.notes.noRecentMonths';
  if (contributionMonths < 24 && monthsOfLast12 === null) return 'payments.notes.assumedRecent';
  return null;
}

/** Lists the notes that explain a missing payment or an assumption. */
export function listEstimateNotes({ inputs, result }, t) {
  const notes = [];
  const fallbackPayment = result.payments.findLast(isEarlierRuleSetUsed);
  if (fallbackPayment) notes.push(t('payments.notes.earlierRules', { year: fallbackPayment.year }));
  if (result.missingYear !== null) notes.push(t('payments.notes.missingLeaveRules', { year: result.missingYear }));

  const contributionNote = getContributionNoteKey(inputs);
  if (contributionNote) notes.push(t(contributionNote));
  return notes;
}

/** Lists the totals as `{ label, detail, value }` lines. */
export function describeTotals(result, { t, format }) {
  const { totals, months } = result;
  if (!hasChildPayments(result)) return [{ label: t('payments.total'), value: format.money(totals.toEnd) }];
  return [
    { label: t('payments.totalToFirstBirthday'), value: format.money(totals.toFirstBirthday) },
    {
      label: t('payments.totalToEnd'),
      detail: t('payments.lastMonth', { month: format.month(months.at(-1).month).toLowerCase() }),
      value: format.money(totals.toEnd),
    },
  ];
}

/** Lists the chart's data as `{ label, value }` lines, one for each run of equal months. */
export function describeMonths({ months }, { t, format }) {
  return mergeEqualMonths(months).map(({ from, to, amount }) => {
    const isRange = from !== to;
    const label = isRange ? `${format.month(from)}\u00a0– ${format.month(to).toLowerCase()}` : format.month(from);
    if (amount === 0) return { label, value: t('payments.noTransfers') };
    return { label, value: isRange ? t('payments.eachMonth', { amount: format.money(amount) }) : format.money(amount) };
  });
}

export const describeRuleVersions = ({ ruleVersions }, t) =>
  t('payments.footer', { versions: ruleVersions.join(', ') });
