import { foldForSearch, LETTERS } from '@botam/domain';

// Every word and suffix in this file is written as `foldForSearch` outputs it, without Kazakh-specific letters.

const WORD = new RegExp(`[${LETTERS}\\d]+`, 'g');
const MIN_STEM_LENGTH = 3;

/** A single letter is the prefix of too many words to be useful or fast. */
export const MIN_QUERY_WORD_LENGTH = 2;

const STOP_WORDS = new Set('во до за из на от по со для или как при что мен бен пен жане ушин калай туралы'.split(' '));

const createStemPattern = (suffixes) => new RegExp(`^(.{${MIN_STEM_LENGTH},}?)${suffixes}$`);

const RUSSIAN_STEM = createStemPattern(
  '[иь]?(?:[аяыи]ми|[ое]го|[ое]му|[аяыи][мх]|[ое][вйме]|[ыи][йе]|ая|яя|ую|ью|[аеиоуыьюяй])',
);
// "кабачок" and "огурец" lose their last vowel when inflected: "кабачка", "огурца".
const RUSSIAN_FLEETING_VOWEL = /^(.{3,})[ое]([кц])$/;

const KAZAKH_PLURAL = '[лдт][ае]р';
const KAZAKH_POSSESSIVE = '[ыи]?[мн][ыи]з|с?[ыи]н?';
// The dative needs a longer stem, because short nouns such as "ботқа" and "сөмке" end in the same letters.
const KAZAKH_CASE = '[ндт][ыи]н?|[дт][ае]н?|н[ае]н|[мбп]ен|(?<=.{4})[гк][ае]|[ае]';
const KAZAKH_STEM = createStemPattern(`[ае]?(?:${KAZAKH_PLURAL})?(?:${KAZAKH_POSSESSIVE})?(?:${KAZAKH_CASE})?`);

const stemRussianWord = (word) => word.replace(RUSSIAN_STEM, '$1').replace(RUSSIAN_FLEETING_VOWEL, '$1$2');

// A final к or п is voiced before a vowel: "бесік", "бесігі"; "кітап", "кітабы".
const stemKazakhWord = (word) => word.replace(KAZAKH_STEM, '$1').replace(/г$/, 'к').replace(/б$/, 'п');

/** Returns a folded `word`, and its stem without the noun and adjective endings of `language` if that differs. */
export function listTerms(word, language) {
  const stem = language === 'kk' ? stemKazakhWord(word) : stemRussianWord(word);
  return stem === word ? [word] : [word, stem];
}

const splitWords = (text) => foldForSearch(text).match(WORD) ?? [];
const removeStopWords = (words) => words.filter((word) => !STOP_WORDS.has(word));

export const splitDocumentText = (text) => removeStopWords(splitWords(text));

/** Returns the distinct words of `query`. A lone stop word is kept, because it may be an unfinished word. */
export function splitQuery(query) {
  const words = [...new Set(splitWords(query))].filter((word) => word.length >= MIN_QUERY_WORD_LENGTH);
  const significantWords = removeStopWords(words);
  return significantWords.length > 0 ? significantWords : words;
}

/** Returns every variant of `word` with two adjacent letters swapped. */
export function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}
