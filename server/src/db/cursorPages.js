import sql, { raw } from 'sql-template-tag';
import * as z from 'zod';

// A cursor is the sequence number of the last row of the previous page, so concurrent writes do not shift pages.

export const MAX_CURSOR = 2 ** 31 - 1;
const DEFAULT_PAGE_SIZE = 20;

export const cursorQuery = z.object({ cursor: z.coerce.number().int().min(0).max(MAX_CURSOR).optional() });

/** Returns `{ items, nextCursor }` for `orderedQuery`, which must have a `cursor` column and no limit. */
export function selectPage(db, orderedQuery, pageSize = DEFAULT_PAGE_SIZE) {
  // A literal, because a limit parameter would make PostgreSQL plan the prepared statement again on every call.
  const size = raw(pageSize);
  // One JSON value costs this process less to parse than the same rows do.
  return db.one(sql`
    select coalesce(to_json((array_agg(page))[:${size}]), '[]') as items,
           case when count(*) > ${size} then (array_agg(cursor))[${size}] end as "nextCursor"
    from (${orderedQuery} limit ${size} + 1) page`);
}
