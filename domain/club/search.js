import { foldForSearch, LETTERS } from '../text/fold.js';

export const QUESTION_SEARCH_MAX = 200;

const WORD_PATTERN = new RegExp(`[${LETTERS}\\d]{1,40}`, 'g');
// Up to two final vowels after a stem of four or more letters: the ending of most Russian inflected forms.
const INFLECTED_WORD_PATTERN = /^(.{4,}?)[аеийоуыьюя]{1,2}$/;

/** Returns the distinct folded words of `text`. A word contains only letters and digits. */
export const extractSearchWords = (text) => [...new Set(foldForSearch(text).match(WORD_PATTERN))];

/**
 * Returns the stem of each word of `query`. The server matches a stem of 3 or more characters as a prefix, so "колики"
 * finds "коликах" and "бесик" finds "бесікке". A shorter one matches exactly: as a prefix it would match most questions.
 */
export const parseQuestionSearch = (query) =>
  extractSearchWords(query).map((word) => word.replace(INFLECTED_WORD_PATTERN, '$1'));
