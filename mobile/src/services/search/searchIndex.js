import MiniSearch from 'minisearch';
import { listTranspositions, splitQuery, splitWords, stemWord } from './terms.js';

// Characters indexed between two yields to the event loop: about one article.
const CHUNK_LENGTH = 2000;
const MAX_QUERY_WORDS = 8;
const MIN_BODY_PREFIX_LENGTH = 3;
const MIN_INEXACT_STEM_LENGTH = 5;
const MIN_TYPO_WORD_LENGTH = 4;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Matches `word` as a prefix or by its stem. A very short prefix matches titles only, as every body would match. */
function buildWordQuery(word, language) {
  const stem = stemWord(word, language);
  const prefixFields = word.length < MIN_BODY_PREFIX_LENGTH ? ['title'] : ['title', 'body'];
  return {
    combineWith: 'OR',
    queries: [
      { queries: [word], prefix: true, fields: prefixFields },
      { queries: [stem], prefix: stem.length >= MIN_INEXACT_STEM_LENGTH },
    ],
  };
}

/** Also matches `word` with one typo. MiniSearch counts a transposition as two edits, so those are listed. */
function buildTypoQuery(word, language) {
  if (word.length < MIN_TYPO_WORD_LENGTH) return buildWordQuery(word, language);
  const spellings = [word, ...listTranspositions(word)].map((spelling) => buildWordQuery(spelling, language));
  const stem = stemWord(word, language);
  const fuzzyTerms = stem.length >= MIN_INEXACT_STEM_LENGTH ? [word, stem] : [word];
  return { combineWith: 'OR', queries: [...spellings, { queries: fuzzyTerms, fuzzy: 1 }] };
}

// Tried in order until one has results. Typos come second, or "каша" would return every text with "ваша".
const SEARCH_PASSES = [
  { combineWith: 'AND', buildQuery: buildWordQuery },
  { combineWith: 'AND', buildQuery: buildTypoQuery },
  { combineWith: 'OR', buildQuery: buildWordQuery },
];

function findDocumentIds(miniSearch, query, language) {
  const words = splitQuery(query).slice(0, MAX_QUERY_WORDS);
  for (const { combineWith, buildQuery } of SEARCH_PASSES) {
    const results = miniSearch.search({ combineWith, queries: words.map((word) => buildQuery(word, language)) });
    if (results.length > 0) return results.map(({ id }) => id);
  }
  return [];
}

/**
 * Indexes `documents`, each `{ id, title, body }`, in chunks so that typing is never blocked.
 * Resolves to `{ search(query) }`, which returns document ids by relevance, or to null once `signal` aborts.
 */
export async function buildSearchIndex(documents, language, signal) {
  const miniSearch = new MiniSearch({
    fields: ['title', 'body'],
    tokenize: splitWords,
    processTerm: (word) => [...new Set([word, stemWord(word, language)])],
    searchOptions: { boost: { title: 5 }, processTerm: (word) => word },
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
