import { isExists } from 'date-fns/isExists';
import { foldForSearch } from '../text/fold.js';

// How each month begins in Russian and Kazakh, once folded.
const MONTHS = 'янв|кан фев|акп мар|нау апр|сау ма[йя]|мам июн|мау июл|шил авг|там сен|кыр окт|каз ноя|кар дек|жел'
  .split(' ')
  .map((beginnings) => new RegExp(`^(?:${beginnings})`));

const YEAR_WORDS_AND_ORDINALS = /^(?:г|год|года|ж|жыл|жылы|жылгы|е|ое|го|ши|шы|нши|ншы|инши|ыншы)$/;

function monthNumber(token) {
  return /^\d{1,2}$/.test(token) ? Number(token) : MONTHS.findIndex((month) => month.test(token)) + 1;
}

function dayMonthYear(tokens) {
  if (tokens.length === 1) return /^(\d\d)(\d\d)(\d\d|\d{4})$/.exec(tokens[0])?.slice(1) ?? [];
  if (tokens.length !== 3) return [];

  const [first, second, third] = tokens;
  if (!/^\d{4}$/.test(first)) return tokens;
  // "2027-02-26", or the Kazakh "2027 жылғы 26 ақпан".
  return /^\d/.test(third) ? [third, second, first] : [second, third, first];
}

/** Reads a date as people in Kazakhstan write it, the day before the month. Gives 'YYYY-MM-DD' or null. */
export function parseTypedDate(text) {
  const tokens = foldForSearch(text).match(/\d+|[^\d\s.,/\\–—-]+/g) ?? [];
  const [dayText, monthText, yearText] = dayMonthYear(tokens.filter((token) => !YEAR_WORDS_AND_ORDINALS.test(token)));
  if (!/^\d{1,2}$/.test(dayText) || !/^(?:19|20)?\d\d$/.test(yearText)) return null;

  const [year, month, day] = [Number(yearText.padStart(4, '20')), monthNumber(monthText), Number(dayText)];
  if (!isExists(year, month - 1, day)) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** '2027-02-26' as she would type it: '26.02.2027'. */
export const toTypedDate = (date) => date.split('-').reverse().join('.');
