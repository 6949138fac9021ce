import { foldForSearch, LETTERS } from '../text/fold.js';

export const QUESTION_SEARCH_MAX = 200;

const WORD_PATTERN = new RegExp(`[${LETTERS}\\d]{1,40}`, 'g');
// Up to two final vowels after a stem of four or more letters: the ending of most Russian inflected forms.
const INFLECTED_WORD_PATTERN = /^(.{4,}?)[аеийоуыьюя]{1,2}$/;
const MIN_PREFIX_LENGTH = 3;

/** Returns the distinct folded words of `text`. A word contains only letters and digits. */
export const extractSearchWords = (text) => [...new Set(foldForSearch(text).match(WORD_PATTERN))];

/**
 * Returns a `{ text, isPrefix }` term for each word of `query`, so that "колики" matches "коликах" and "бесик" matches
 * "бесікке". Words under 3 characters match exactly, because as prefixes they would match most questions.
 */
export const parseQuestionSearch = (query) =>
  extractSearchWords(query).map((word) => ({
    text: word.replace(INFLECTED_WORD_PATTERN, '$1'),
    isPrefix: word.length >= MIN_PREFIX_LENGTH,
  }));
