import MiniSearch from 'minisearch';
import { listTerms, listTranspositions, splitDocumentText, splitQuery } from './terms.js';

// Characters indexed between two yields to the event loop: about one article.
const CHUNK_LENGTH = 2000;
const MAX_QUERY_WORDS = 8;
const MIN_BODY_PREFIX_LENGTH = 3;
const MIN_INEXACT_STEM_LENGTH = 5;
const MIN_TYPO_WORD_LENGTH = 4;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Matches `word` as a prefix or by its stem. A very short prefix matches titles only, as every body would match. */
function buildWordQuery(word, language) {
  if (word.length < MIN_BODY_PREFIX_LENGTH) {
    return { queries: [word, { queries: [word], prefix: true, fields: ['title'] }] };
  }
  return {
    queries: listTerms(word, language),
    prefix: (term) => term === word || term.length >= MIN_INEXACT_STEM_LENGTH,
  };
}

/** Matches `word` with one typo. MiniSearch counts a transposition as two edits, so those are listed. */
function buildTypoQuery(word, language) {
  const fuzzyTerms = listTerms(word, language).filter(
    (term) => term === word || term.length >= MIN_INEXACT_STEM_LENGTH,
  );
  const transposed = listTranspositions(word).map((spelling) => buildWordQuery(spelling, language));
  return { queries: [{ queries: fuzzyTerms, fuzzy: 1 }, ...transposed] };
}

/** Typo matching is only a fallback. Otherwise "каша" would also return every text with "ваша". */
function searchWord(miniSearch, word, language) {
  const results = miniSearch.search(buildWordQuery(word, language));
  if (results.length > 0 || word.length < MIN_TYPO_WORD_LENGTH) return results;
  return miniSearch.search(buildTypoQuery(word, language));
}

/** Returns the ids of the documents that match the most words of `query`, by relevance. */
function findDocumentIds(miniSearch, query, language) {
  const matchesById = new Map();
  let maxWordCount = 0;
  for (const word of splitQuery(query).slice(0, MAX_QUERY_WORDS)) {
    for (const { id, score } of searchWord(miniSearch, word, language)) {
      const match = matchesById.get(id) ?? { id, wordCount: 0, score: 0 };
      match.wordCount += 1;
      match.score += score;
      matchesById.set(id, match);
      maxWordCount = Math.max(maxWordCount, match.wordCount);
    }
  }
  return [...matchesById.values()]
    .filter(({ wordCount }) => wordCount === maxWordCount)
    .sort((a, b) => b.score - a.score)
    .map(({ id }) => id);
}

/**
 * Indexes `documents`, each `{ id, title, body }`, in chunks so that typing is never blocked.
 * Resolves to `{ search(query) }`, which returns document ids by relevance, or to null once `signal` aborts.
 */
export async function buildSearchIndex(documents, language, signal) {
  const miniSearch = new MiniSearch({
    fields: ['title', 'body'],
    tokenize: splitDocumentText,
    processTerm: (word) => listTerms(word, language),
    // Query terms arrive already folded and stemmed.
    searchOptions: { boost: { title: 5 }, tokenize: (term) => [term], processTerm: (term) => term },
  });

  let chunkLength = 0;
  for (const document of documents) {
    miniSearch.add(document);
    chunkLength += document.title.length + document.body.length;
    if (chunkLength >= CHUNK_LENGTH) {
      chunkLength = 0;
      await yieldToEventLoop();
    }
    if (signal?.aborted) return null;
  }
  return { search: (query) => findDocumentIds(miniSearch, query, language) };
}
