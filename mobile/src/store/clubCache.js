import { shallow } from 'zustand/vanilla/shallow';

// Every Club query is a paged list under the key ['club', listName, ...]. `listName` is 'questions', 'thread',
// 'ownAnswers', 'clubs' or 'blocks'.

export const getListKey = (listName, ...parameters) => ['club', listName, ...parameters];

/** `getItems(page, pages)` returns the new items of a page. */
function updatePages(cache, key, getItems) {
  cache.patch(key, (data) => {
    const pages = data.pages.map((page) => ({ ...page, items: getItems(page, data.pages) }));
    const isUnchanged = pages.every(({ items }, index) => shallow(items, data.pages[index].items));
    // Undefined skips the update, so that an unaffected query keeps its age in the cache's eviction order.
    return isUnchanged ? undefined : { ...data, pages };
  });
}

const hasItem = (pages, id) => pages.some(({ items }) => items.some((item) => item.id === id));

/** Applies `update(items)` to each page of every cached query of `listName`. */
export const updateCachedItems = (cache, listName, update) =>
  updatePages(cache, getListKey(listName), ({ items }) => update(items));

/** Does nothing when the answer is already cached, or when it belongs to a page that is not loaded yet. */
export function appendCachedAnswer(cache, questionId, answer) {
  updatePages(cache, getListKey('thread', questionId), ({ items, nextCursor }, pages) =>
    nextCursor === null && !hasItem(pages, answer.id) ? [...items, answer] : items,
  );
}

/** Adds the user's new question to the unfiltered feed and to the list of own questions. */
export function prependCachedQuestion(cache, question) {
  for (const parameter of [{ clubId: null, topic: null, search: '' }, 'own']) {
    updatePages(cache, getListKey('questions', parameter), (page, pages) =>
      page === pages[0] && !hasItem(pages, question.id) ? [question, ...page.items] : page.items,
    );
  }
}

export const findCachedQuestion = (cache, questionId) =>
  cache
    .peek(getListKey('questions'))
    .flatMap(({ pages }) => pages.flatMap(({ items }) => items))
    .find(({ id }) => id === questionId);
