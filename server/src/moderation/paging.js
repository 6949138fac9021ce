import { buildPage, LIST_PAGE_SIZE, MAX_CURSOR } from '../club/paging.js';

export { cursorQuery } from '../club/paging.js';

/** Returns `{ items, nextCursor }`. `listRows(db, { cursor, limit })` returns rows in descending order of `cursor`. */
export async function readPage({ db, query }, listRows) {
  const rows = await listRows(db, { cursor: query.cursor ?? MAX_CURSOR, limit: LIST_PAGE_SIZE + 1 });
  return buildPage(rows, LIST_PAGE_SIZE);
}
