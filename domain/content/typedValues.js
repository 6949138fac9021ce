import { parseTypedAmount } from '../input/amount.js';
import { parseTypedDate } from '../input/date.js';

const DECIMAL = /^(\d{1,3}(?:\s\d{3}){1,2}|\d{1,9})(?:\s*[.,]\s*(\d{1,6}))?\s*(%)?$/;

/** Parses '4 325', '5,76' or '5.76', and '40 %' when `unit` is 'fraction'. Returns null for anything else. */
export function parseTypedNumber(text, unit) {
  if (unit === 'tenge') return parseTypedAmount(text);

  const match = DECIMAL.exec(text.trim());
  if (!match) return null;

  const [, integerPart, fractionPart = '0', percentSign] = match;
  if (percentSign && unit !== 'fraction') return null;
  return Number(`${integerPart.replace(/\s/g, '')}.${fractionPart}e${percentSign ? -2 : 0}`);
}

/** Parses a typed date to 'YYYY-MM-DD', or a month with a four-digit year to 'YYYY-MM'. Returns null otherwise. */
export function parseTypedDateOrMonth(text) {
  const date = parseTypedDate(text);
  if (date || !/\d{4}/.test(text)) return date;

  const monthThenYear = text.replace(/^(\d{4})(\D.*)$/, '$2 $1');
  return parseTypedDate(`1 ${monthThenYear}`)?.slice(0, 7) ?? null;
}
