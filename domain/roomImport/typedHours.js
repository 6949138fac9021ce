import { formatOpeningHours, parseOpeningHours } from '../rooms/openingHours.js';
import { foldForSearch } from '../text/fold.js';
import { createKeywordLookup } from './keywords.js';

// These patterns match folded text. Excel turns a cell with "24/7" into the date 24 July.
const ALL_DAY = /круглосуточно|таулик бойы|24 (?:часа|сагат|hours)|24 ?\/ ?7|^24[. -](?:июл|шил|jul)\.?$/g;
const NO_BREAKS = /без (?:перерыв(?:а|ов) и выходных|выходных|перерыв(?:а|ов))|демалыссыз|узилиссиз/g;
const TOKEN = /\d+(?:[:.]\d\d)?|кун сайын|демалыс куни|every day|[a-zа-я]+|[^\s,;:.]/g;
const TIME = /^(\d{1,2})(?:[:.](\d\d))?$/;

const findKeyword = createKeywordLookup({
  Mo: 'пн, понедельник, понедельника, дс, дүйсенбі, mon, monday',
  Tu: 'вт, вторник, вторника, сс, сейсенбі, tue, tuesday',
  We: 'ср, среда, среды, среду, сәрсенбі, wed, wednesday',
  Th: 'чт, четверг, четверга, бс, бейсенбі, thu, thursday',
  Fr: 'пт, пятница, пятницы, пятницу, жм, жұма, fri, friday',
  Sa: 'сб, суббота, субботы, субботу, сн, сенбі, sat, saturday',
  Su: 'вс, воскресенье, воскресенья, жс, жексенбі, sun, sunday',
  'Mo-Su': 'ежедневно, күн сайын, күнде, күнделікті, daily, every day',
  'Mo-Fr': 'будни, weekdays',
  weekend: 'выходные, weekends',
  off: 'выходной, закрыто, демалыс, демалыс күні, жабық, closed',
  '-': '–, —, −, до, по, to',
  filler: 'с, со, в, и, ч, часов, сағат, және, from, and',
});

function translateToken(token) {
  const time = TIME.exec(token);
  if (time) return `${time[1]}:${time[2] ?? '00'}`;
  return findKeyword(token);
}

/** Rewrites `text` in `opening_hours` syntax, which may still be invalid. Returns null for an unknown word. */
function translateHours(text) {
  const folded = foldForSearch(text).replace(ALL_DAY, ' 0-24 ').replace(NO_BREAKS, '');
  const tokens = (folded.match(TOKEN) ?? []).map(translateToken).filter((token) => token !== 'filler');
  if (tokens.includes(undefined)) return null;

  const rules = tokens
    .join(' ')
    .replace(/ ?- ?/g, '-')
    // After a weekday, "выходные" means days off, not the weekend.
    .replace(/([A-Z][a-z])[ -]weekend/g, '$1 off')
    .replace(/weekend/g, 'Sa-Su')
    // When there is one rule, its days may follow its times.
    .replace(/^(\d[\d: -]*\d)[ -]([A-Z][a-z](?:[ -][A-Z][a-z])*)$/, '$2 $1')
    // A dash between the days and their times is not a range.
    .replace(/([a-z])-(?=\d|off)/g, '$1 ')
    .replace(/(\d|off) (?=[A-Z])/g, '$1;')
    .replace(/([a-z]) (?=[A-Z])|(\d) (?=\d)/g, '$1$2,');

  // In "9-18 пн-пт, сб выходной" the days could belong to the times on either side.
  const isAmbiguous = /^\d.*;/.test(rules);
  return isAmbiguous ? null : rules;
}

/**
 * Returns `opening_hours` syntax for hours typed in Kazakh, Russian or English, such as 'пн-пт с 9 до 18, сб 10-14'.
 * Returns `text` unchanged when any part of it is not understood.
 */
export function normalizeTypedHours(text) {
  const schedule = parseOpeningHours(text) ?? parseOpeningHours(translateHours(text));
  if (!schedule) return text;

  const hours = formatOpeningHours(schedule);
  return hours === 'Mo-Su 00:00-24:00' ? '24/7' : hours;
}
