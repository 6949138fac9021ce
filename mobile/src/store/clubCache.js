// Every Club query is a paged list under the key ['club', listName, ...]. `listName` is 'questions', 'thread',
// 'ownAnswers', 'clubs' or 'blocks'.

export const getListKey = (listName, ...parameters) => ['club', listName, ...parameters];

const updatePages = (cache, key, updatePage) =>
  cache.patch(key, (data) => ({ ...data, pages: data.pages.map(updatePage) }));

const hasItem = (pages, id) => pages.some(({ items }) => items.some((item) => item.id === id));

/** Applies `update(items)` to each page of every cached query of `listName`. */
export const updateCachedItems = (cache, listName, update) =>
  updatePages(cache, getListKey(listName), (page) => ({ ...page, items: update(page.items) }));

/** Does nothing when the answer is already cached, or when it belongs to a page that is not loaded yet. */
export function appendCachedAnswer(cache, questionId, answer) {
  updatePages(cache, getListKey('thread', questionId), (page, index, pages) =>
    page.nextCursor === null && !hasItem(pages, answer.id) ? { ...page, items: [...page.items, answer] } : page,
  );
}

/** Adds the user's new question to the unfiltered feed and to the list of own questions. */
export function prependCachedQuestion(cache, question) {
  for (const parameter of [{ clubId: null, topic: null, search: '' }, 'own']) {
    updatePages(cache, getListKey('questions', parameter), (page, index, pages) =>
      index === 0 && !hasItem(pages, question.id) ? { ...page, items: [question, ...page.items] } : page,
    );
  }
}

export const findCachedQuestion = (cache, questionId) =>
  cache
    .peek(getListKey('questions'))
    .flatMap(({ pages }) => pages.flatMap(({ items }) => items))
    .find(({ id }) => id === questionId);
