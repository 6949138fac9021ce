import sql from 'sql-template-tag';
import * as z from 'zod';

// The console's tables show page numbers and a total. The app's lists use cursorPages.js.

export const buildPageQuery = ({ defaultSize, maxSize }) =>
  z.object({
    page: z.coerce.number().int().min(1).max(100_000).default(1),
    perPage: z.coerce.number().int().min(1).max(maxSize).default(defaultSize),
  });

export const pageQuery = buildPageQuery({ defaultSize: 25, maxSize: 100 });

export const limitToPage = ({ page, perPage }) => sql`limit ${perPage} offset ${(page - 1) * perPage}`;

/**
 * Returns `{ items, total }`. `columns`, `source` (the `from` and `where` clauses) and `order` are SQL fragments. It
 * counts every row of `source`, so a large table needs a stored total instead.
 */
export async function selectNumberedPage(db, { columns, source, order }, pagination) {
  const [items, { total }] = await Promise.all([
    db.all(sql`select ${columns} ${source} order by ${order} ${limitToPage(pagination)}`),
    db.one(sql`select count(*)::int as total ${source}`),
  ]);
  return { items, total };
}
