import { daysBetween, isEarlierRuleSetUsed } from '@botam/domain';

const LIMIT_STEP_CODES = ['base_cap', 'base_floor', 'child_floor'];
const MONEY_OPERANDS = ['value', 'minimumWage', 'mrp'];
const DEADLINE_WARNING_DAYS = 60;

const formatExactMoney = (amount, format) =>
  Number.isInteger(amount) ? format.money(amount) : `${format.number(amount, 2)}\u00a0₸`;

/** Formats a date range, naming a shared month once: '17–24 марта'. */
function formatWindow({ from, to }, { format }) {
  if (from === to) return format.date(to);
  if (from.slice(0, 7) !== to.slice(0, 7)) return `${format.date(from)}\u00a0– ${format.date(to)}`;
  const lastDay = format.pattern(to, 'd MMMM');
  return format.date(to).replace(lastDay, `${format.pattern(from, 'd')}–${lastDay}`);
}

function describeDeadline({ applyBy }, { t, format }, today) {
  if (applyBy === null || daysBetween(today, applyBy) > DEADLINE_WARNING_DAYS) return null;
  return t(applyBy < today ? 'payments.deadlinePassed' : 'payments.deadlineSoon', { date: format.date(applyBy) });
}

/** Returns the texts of a payment's table row. */
export function describePayment(payment, locale, today) {
  const { t, format } = locale;
  const earlierRules = isEarlierRuleSetUsed(payment)
    ? t('payments.earlierRules', { ruleYear: payment.ruleVersion.slice(0, 4) })
    : null;

  return {
    title: t(`payments.kinds.${payment.kind}.title`),
    amount: format.money(payment.amount),
    timing: t(`payments.timing.${payment.frequency}`, { window: formatWindow(payment.window, locale) }),
    warnings: [earlierRules, describeDeadline(payment, locale, today)].filter(Boolean),
  };
}

function describeStep({ code, operands, amount }, { t, format }) {
  const values = Object.fromEntries(
    Object.entries(operands).map(([name, value]) => [
      name,
      MONEY_OPERANDS.includes(name) ? formatExactMoney(value, format) : format.number(value),
    ]),
  );
  return {
    label: t(`payments.steps.${code}.label`, values),
    detail: t(`payments.steps.${code}.formula`, values),
    value: formatExactMoney(amount, format),
  };
}

function describePeriod(period, { t, format }) {
  const { year, count, amount, ruleVersion } = period;
  return {
    label: t(isEarlierRuleSetUsed(period) ? 'payments.periodByEarlierRules' : 'payments.period', {
      year,
      ruleYear: ruleVersion.slice(0, 4),
    }),
    detail: `${format.money(amount)} × ${format.span({ months: count })}`,
    value: format.money(amount * count),
  };
}

function describeLimits({ payer, steps }, t) {
  if (payer !== 'fund') return [];
  const appliedCodes = LIMIT_STEP_CODES.filter((code) => steps.some((step) => step.code === code));
  return appliedCodes.length > 0
    ? appliedCodes.map((code) => t(`payments.limits.${code}`))
    : [t('payments.limits.none')];
}

function describeApplication({ kind, payer, applyFrom, applyBy }, { t, format }) {
  const dates = { from: format.fullDate(applyFrom), to: applyBy && format.fullDate(applyBy) };
  return [
    t(applyBy ? 'payments.applyBetween' : 'payments.applyWithoutDeadline', dates),
    t(kind === 'childcare' && payer === 'fund' ? 'payments.applyWhereWithBank' : 'payments.applyWhere'),
  ];
}

/** Returns the texts of an expanded row. `lines` are `{ label, detail, value }`; the rest are paragraphs. */
export function describePaymentDetails(payment, locale) {
  const periods = payment.frequency === 'monthly' ? payment.periods : [];
  return {
    about: locale.t(`payments.kinds.${payment.kind}.about`, {
      duration: locale.format.span({ months: periods.reduce((sum, { count }) => sum + count, 0) }),
    }),
    lines: [
      ...payment.steps.map((step) => describeStep(step, locale)),
      ...periods.map((period) => describePeriod(period, locale)),
    ],
    limits: describeLimits(payment, locale.t),
    application: describeApplication(payment, locale),
  };
}
