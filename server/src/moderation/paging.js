import * as z from 'zod';

const PAGE_SIZE = 30;

export const pageQuery = z.object({ cursor: z.coerce.number().int().positive().default(Number.MAX_SAFE_INTEGER) });

/** Returns `{ items, nextCursor }`. `listRows(db, { cursor, limit })` returns rows in descending order of `cursor`. */
export async function readPage({ db, query }, listRows) {
  const rows = await listRows(db, { cursor: query.cursor, limit: PAGE_SIZE + 1 });
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ cursor, ...item }) => item),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].cursor : null,
  };
}
