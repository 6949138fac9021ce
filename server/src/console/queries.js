import { CONTENT_FIELDS, foldForSearch } from '@botam/domain';
import sql from 'sql-template-tag';
import { selectNumberedPage } from '../db/numberedPages.js';

const STATUS = sql`
  case when i.published_version = i.latest_version then 'published'
       when i.published_version is not null then 'changed'
       when i.published_at is not null then 'withdrawn'
       else 'draft' end`;

const IS_UNSIGNED = sql`(i.kind = 'recipes' and v.data ->> 'signOff' is null)`;

const LATEST_VERSIONS = sql`
  content_items i join content_versions v on v.item_id = i.id and v.version = i.latest_version`;

const ITEM_COLUMNS = sql`
  i.id, i.latest_version as version, i.published_version as "publishedVersion", ${STATUS} as status,
  v.created_at as "updatedAt", v.imported, (select email from users where id = v.author_id) as author`;

export const findItem = (db, kind, id) =>
  db.one(sql`select ${ITEM_COLUMNS}, v.data from ${LATEST_VERSIONS} where i.kind = ${kind} and i.id = ${id}`);

function buildSortKey(kind, { sort, language }) {
  if (sort === 'updatedAt') return sql`v.created_at`;
  if (kind === 'cards') return sql`(v.data ->> 'stage' = 'baby', v.data -> 'index')`;
  if (kind === 'rule-sets') return sql`(v.data -> 'year', length(i.key), i.key)`;
  if (kind === 'vaccines') return sql`(v.data ->> 'ageUnit' = 'months', v.data -> 'ageFrom', v.data -> 'order')`;
  return sql`(coalesce(v.data -> 'title', v.data -> 'name') ->> ${language}::text) collate "kk-x-icu"`;
}

function buildFilter(kind, { q, status, section }) {
  return sql`
    i.kind = ${kind}
    and not exists (
      select from unnest(${foldForSearch(q).split(' ')}::text[]) word where strpos(i.search_text, word) = 0)
    and (${status}::text is null or ${STATUS} = ${status} or (${status} = 'unsigned' and ${IS_UNSIGNED}))
    and (${section}::text is null or v.data ->> 'section' = ${section})`;
}

/** Returns one page as `{ items, total }`. The `data` of each item omits its Markdown fields. */
export function listItems(db, kind, query) {
  const fields = CONTENT_FIELDS[kind];
  const markdownFields = Object.keys(fields).filter((name) => fields[name].type === 'markdown');
  const columns = sql`${ITEM_COLUMNS}, v.data - ${markdownFields}::text[] as data`;
  const source = sql`from ${LATEST_VERSIONS} where ${buildFilter(kind, query)}`;
  const order = sql`${buildSortKey(kind, query)} ${query.order === 'DESC' ? sql`desc` : sql`asc`}, i.id`;
  return selectNumberedPage(db, { columns, source, order }, query);
}

export const findItemByKey = (db, kind, key) =>
  db.one(sql`
    select id, key from content_items
    where kind = ${kind} and lower(key collate "kk-x-icu") = lower(${key} collate "kk-x-icu")`);

export const updateKey = (db, id, key) => db.run(sql`update content_items set key = ${key} where id = ${id}`);

export const findVersion = (db, id, version) =>
  db.one(sql`select data from content_versions where item_id = ${id} and version = ${version}`);

export const listVersions = (db, id) =>
  db.all(sql`
    select v.version, v.data, v.restored_from as "restoredFrom", v.imported, u.email as author, v.created_at as at
    from content_versions v left join users u on u.id = v.author_id
    where v.item_id = ${id} order by v.version`);

export const listEvents = (db, id) =>
  db.all(sql`
    select e.version, e.action, e.imported, u.email as author, e.created_at as at
    from content_events e left join users u on u.id = e.author_id
    where e.item_id = ${id} order by e.id`);

export const deleteItem = (db, id) =>
  db.run(sql`
    with deleted as (delete from content_items where id = ${id} returning kind, starter_key)
    insert into deleted_starter_items (kind, starter_key)
    select kind, starter_key from deleted where starter_key is not null`);

export const listCardStatuses = (db) =>
  db.all(sql`select i.id, i.key as week, ${STATUS} as status from content_items i where i.kind = 'cards'`);

/** Counts the items with status `draft` or `changed` in each kind that has any. */
export const countUnpublished = (db) =>
  db.all(sql`
    select i.kind, ${STATUS} as status, count(*)::int as count
    from content_items i where ${STATUS} in ('draft', 'changed')
    group by 1, 2 order by 1, 2`);

export async function countUnsignedRecipes(db) {
  const { count } = await db.one(sql`select count(*)::int from ${LATEST_VERSIONS} where ${IS_UNSIGNED}`);
  return count;
}
