import { foldForSearch } from '../text/fold.js';

// "+" and "-" are values of their own, so only a hyphen inside a word is removed.
const toKeyword = (text) =>
  foldForSearch(text)
    .replace(/[\s_.,:*°?/]/g, '')
    .replace(/(.)-(?=.)/g, '$1');

/**
 * Takes `{ value: 'spelling, other spelling' }` and returns a function from text to its value, or undefined. A value is
 * also a spelling of itself. Letter case, spaces and punctuation are ignored.
 */
export function createKeywordLookup(spellingsByValue) {
  const values = new Map();
  for (const [value, spellings] of Object.entries(spellingsByValue)) {
    for (const spelling of [value, ...spellings.split(',')]) values.set(toKeyword(spelling), value);
  }
  return (text) => values.get(toKeyword(text));
}
