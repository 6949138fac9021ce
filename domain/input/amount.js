import { foldForSearch } from '../text/fold.js';

const AMOUNT =
  /^(?:₸|kzt)? ?(\d[\d .,'’]*?) ?(тыс(?:яч[аи]?)?|мын|к|k|млн|миллион(?:а|ов)?)?\.? ?(?:₸|тенге|тнг|тг|т|kzt)?\.?$/;
// The tenge has two decimal places, so three digits after a separator are always a group of thousands.
const GROUPED = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;
const PLAIN = /^(\d+)()(?:[.,](\d{1,2}))?$/;

/** Reads tenge as people type them: "400 000", "400000 ₸", "400.000,00", "400 тыс". Gives a number or null. */
export function parseTypedAmount(text) {
  const [, digits = '', scale] = AMOUNT.exec(foldForSearch(text)) ?? [];
  const [, whole, separator, fraction = '0'] = GROUPED.exec(digits) ?? PLAIN.exec(digits) ?? [];
  // "1,500 млн" could be one and a half million or fifteen hundred.
  if (!whole || (scale && /[.,]/.test(separator))) return null;

  const zeros = scale ? (/^м[ли]/.test(scale) ? 6 : 3) : 0;
  return Number(`${whole.replace(/\D/g, '')}.${fraction}e${zeros}`);
}
