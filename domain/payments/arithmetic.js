// An income has at most 2 decimal places and a rate at most 4, so every factor is an integer at this scale.
const SCALE = 1_000_000;

/**
 * Returns the product of `factors` divided by the integer `divisor`, rounded up to a whole tenge. Uses integer
 * arithmetic, because a floating-point error just above a whole number would round up to an extra tenge.
 */
export function roundUpProduct(factors, divisor = 1) {
  const numerator = factors.reduce((product, factor) => product * BigInt(Math.round(factor * SCALE)), 1n);
  const denominator = factors.reduce((product) => product * BigInt(SCALE), BigInt(divisor));
  return Number((numerator + denominator - 1n) / denominator);
}

export const sumAmounts = (items) => items.reduce((sum, { amount }) => sum + amount, 0);

const roundForDisplay = (value) => Math.round(value * 100) / 100;

/** Creates one line of a payment's explanation. Its numbers are rounded to 2 decimal places. */
export const createStep = (code, operands, amount) => ({
  code,
  operands: Object.fromEntries(Object.entries(operands).map(([name, value]) => [name, roundForDisplay(value)])),
  amount: roundForDisplay(amount),
});
