import { foldForSearch } from '@botam/domain';
import sql, { join } from 'sql-template-tag';
import { limitToPage } from '../db/numberedPages.js';
import { hasAllKeys } from '../db/searchKeys.js';
import { EDITOR_ROOM_COLUMNS } from './roomQueries.js';

// The longest key of the SQL function `list_substrings`.
const MAX_KEY_LENGTH = 12;

const toSearchKey = (word) => [...word].slice(0, MAX_KEY_LENGTH).join('');
const toContainsPattern = (word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

// Both builders return `source`, the `from` and `where` clauses with the alias `r`, and a query for its `total`.

function buildFilterQueries({ status, districtId }) {
  const conditions = [sql`true`];
  if (status) conditions.push(sql`status = ${status}`);
  if (districtId) conditions.push(sql`district_id = ${districtId}`);

  const condition = join(conditions, ' and ');
  return {
    source: sql`from rooms r where ${condition}`,
    totalQuery: sql`select coalesce(sum(room_count), 0)::int as total from room_counts where ${condition}`,
  };
}

function buildSearchQueries({ status, districtId }, words) {
  const conditions = [hasAllKeys(sql`list_substrings(search_text)`, words.map(toSearchKey))];
  if (status) conditions.push(hasAllKeys(sql`array[status]`, [status]));
  if (districtId) conditions.push(hasAllKeys(sql`array[district_id]`, [districtId]));
  const longWords = words.filter((word) => word !== toSearchKey(word));
  if (longWords.length > 0) conditions.push(sql`search_text like all (${longWords.map(toContainsPattern)})`);

  const source = sql`from room_search_entries r where ${join(conditions, ' and ')}`;
  return { source, totalQuery: sql`select count(*)::int as total ${source}` };
}

/**
 * Returns `{ items, total }`. `query.search` matches rooms whose name or address contains each of its words. Pending
 * rooms are listed oldest first.
 */
export async function listRooms(db, query) {
  const words = foldForSearch(query.search).split(' ').filter(Boolean);
  const { source, totalQuery } = words.length > 0 ? buildSearchQueries(query, words) : buildFilterQueries(query);
  const order = query.status === 'pending' ? sql`r.created_at, r.id` : sql`r.created_at desc, r.name, r.id`;
  const pageIds = sql`array(select r.id ${source} order by ${order} ${limitToPage(query)})`;

  const [items, { total }] = await Promise.all([
    db.all(sql`select ${EDITOR_ROOM_COLUMNS} from rooms r where r.id = any (${pageIds}) order by ${order}`),
    db.one(totalQuery),
  ]);
  return { items, total };
}
