import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays, addMonths, fromLocalDate, toLocalDate } from '../time/calendar.js';
import { sumAmounts } from './arithmetic.js';
import { findRuleSet, getYear } from './ruleVersions.js';

const MONTHS_PER_YEAR = 12;

/** Returns the 'YYYY-MM' month that is `offset` months after the month of `date`. */
const shiftMonth = (date, offset) => addMonths(date, offset).slice(0, 7);

/** Returns the dates between which the first transfer is expected, for an application made on `applyFrom`. */
export function getTransferWindow(applyFrom, payer, { timing }) {
  const workingDays = payer === 'fund' ? timing.fundDecisionWorkingDays : timing.budgetDecisionWorkingDays;
  const decisionDate = fromLocalDate(addBusinessDays(toLocalDate(applyFrom), workingDays));
  return { from: addDays(decisionDate, timing.transferMinDays), to: addDays(decisionDate, timing.transferMaxDays) };
}

/** Returns the year of the first full calendar month that starts on or after `birthDate`. */
export const getFirstFullMonthYear = (birthDate) => getYear(shiftMonth(birthDate, birthDate.endsWith('-01') ? 0 : 1));

/** Groups `monthCount` instalments from `birthDate` by calendar year, pricing each year with `getAmount(ruleSet)`. */
export function buildYearlyPeriods({ birthDate, monthCount, ruleSets, getAmount }) {
  const years = Array.from({ length: monthCount }, (_, index) => getYear(shiftMonth(birthDate, index)));
  return [...new Set(years)].map((year) => {
    const ruleSet = findRuleSet(ruleSets, year);
    const count = years.filter((instalmentYear) => instalmentYear === year).length;
    return { year, ruleVersion: ruleSet.version, amount: getAmount(ruleSet), count };
  });
}

/** Lists the transfers of a payment as `{ index, month, amount }`, from the month in which its window ends. */
const listTransfers = ({ periods, window }) =>
  periods
    .flatMap(({ amount, count }) => Array(count).fill(amount))
    .map((amount, index) => ({ index, month: shiftMonth(window.to, index), amount }));

function sumByMonth(transfers) {
  const paidMonths = transfers.map(({ month }) => month).sort();
  const months = [];
  for (let month = paidMonths[0]; month <= paidMonths.at(-1); month = shiftMonth(month, 1)) {
    months.push({ month, amount: sumAmounts(transfers.filter((transfer) => transfer.month === month)) });
  }
  return months;
}

/** Returns the `totals` of `payments`, and their sums by calendar month as consecutive `months`. */
export function summarizePayments(payments) {
  const transfers = payments.flatMap(listTransfers);
  return {
    totals: {
      toFirstBirthday: sumAmounts(transfers.filter(({ index }) => index < MONTHS_PER_YEAR)),
      toEnd: sumAmounts(transfers),
    },
    months: transfers.length > 0 ? sumByMonth(transfers) : [],
  };
}

/** Merges consecutive `months` with the same amount into `{ from, to, amount }` ranges. */
export function mergeEqualMonths(months) {
  const ranges = [];
  for (const { month, amount } of months) {
    const previous = ranges.at(-1);
    if (previous?.amount === amount) previous.to = month;
    else ranges.push({ from: month, to: month, amount });
  }
  return ranges;
}
