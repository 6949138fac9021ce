/** The lower-case letters of Kazakh, Russian and English, for a character class: `\w` and `\b` know only Latin. */
export const LETTERS = 'a-zа-яёәғқңөұүһі';

// Kazakh letters as typed on a Russian keyboard, and the Latin look-alikes that creep into Kazakh text.
const PLAIN = { ә: 'а', ə: 'а', ғ: 'г', қ: 'к', ң: 'н', ө: 'о', ұ: 'у', ү: 'у', һ: 'х', і: 'и', i: 'и', ё: 'е' };
const FOLDABLE = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const STRESS_AND_INVISIBLE = /[\u0300-\u036f]|[\u00ad\u200b-\u200f\ufeff]/g;

/** The same string for every way of typing a word: "Бесік", "бесик" and "бесiк" all give "бесик". */
export const foldForSearch = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(STRESS_AND_INVISIBLE, '')
    .replace(FOLDABLE, (letter) => PLAIN[letter])
    .replace(/\s+/g, ' ')
    .trim();
