import { putRecord, removeRecord } from '../account/changes.js';
import { foldForSearch } from '../text/fold.js';
import { sortAlphabetically } from './collation.js';

/** Sorts `names` by their spelling in `language`, and adds the `searchText` that `filterNames` matches. */
export function prepareNames(names, language) {
  return sortAlphabetically(names, ({ name }) => name[language]).map((item) => ({
    ...item,
    searchText: foldForSearch(`${item.name.kk} ${item.name.ru} ${item.meaning[language]}`),
  }));
}

/** Filters the result of `prepareNames`. A null `sex` or `origin` matches all, and a unisex name matches both sexes. */
export function filterNames(names, { sex = null, origin = null, query = '' }) {
  const foldedQuery = foldForSearch(query);
  return names
    .filter((name) => sex === null || name.sex === sex || name.sex === 'u')
    .filter((name) => origin === null || name.origin === origin)
    .filter((name) => name.searchText.includes(foldedQuery));
}

export function setNameFavourite(nameId, isFavourite, now) {
  if (!isFavourite) return removeRecord('favouriteNames', nameId);
  return putRecord('favouriteNames', nameId, { createdAt: now.toISOString() });
}
