import { foldForSearch } from '@botam/domain';
import sql from 'sql-template-tag';

export async function readStamps(db) {
  const rows = await db.all(sql`select kind, stamp from library_stamps order by kind`);
  return Object.fromEntries(rows.map(({ kind, stamp }) => [kind, stamp]));
}

export const renewStamp = (db, kind) =>
  db.run(sql`insert into library_stamps (kind) values (${kind}) on conflict (kind) do update set stamp = default`);

export async function listPublished(db, kind) {
  const rows = await db.all(sql`
    select i.id, i.key, i.published_at as "publishedAt", v.data
    from content_items i join content_versions v on v.item_id = i.id and v.version = i.published_version
    where i.kind = ${kind}
    order by i.key collate "kk-x-icu"`);
  return rows.map(({ data, ...item }) => ({ ...item, ...data }));
}

/** Every item of a kind with its latest version, which is `imported` unless an editor wrote it. */
export const listLatest = (db, kind) =>
  db.all(sql`
    select i.id, i.key, i.starter_key as "starterKey", i.latest_version as version,
           i.published_version as "publishedVersion", i.published_at as "publishedAt", v.data, v.imported
    from content_items i join content_versions v on v.item_id = i.id and v.version = i.latest_version
    where i.kind = ${kind}`);

/** Serializes the writes to one kind until the transaction ends, so that a check still holds at the commit. */
export const lockKind = (db, kind) => db.run(sql`select pg_advisory_xact_lock(hashtext('content'), hashtext(${kind}))`);

export async function listDeletedStarterKeys(db, kind) {
  const rows = await db.all(sql`select starter_key as key from deleted_starter_items where kind = ${kind}`);
  return rows.map(({ key }) => key);
}

const listValues = (value) => (value instanceof Object ? Object.values(value).flatMap(listValues) : [value]);

const buildSearchText = (data) => foldForSearch(listValues(data).join(' '));

/** The version counts as imported when `authorId` is missing. */
export const insertItem = (db, { kind, key, starterKey, data, authorId, now }) =>
  db.one(sql`
    with item as (
      insert into content_items (kind, key, starter_key, latest_version, search_text)
      values (${kind}, ${key}, ${starterKey}, 1, ${buildSearchText(data)})
      returning id
    )
    insert into content_versions (item_id, version, data, imported, author_id, created_at)
    select id, 1, ${data}, ${!authorId}, ${authorId}, ${now} from item
    returning item_id as id, version`);

/** Returns undefined when `baseVersion` is not the item's latest version. */
export const insertVersion = (db, { id, baseVersion, data, restoredFrom, authorId, now }) =>
  db.one(sql`
    with item as (
      update content_items set latest_version = latest_version + 1, search_text = ${buildSearchText(data)}
      where id = ${id} and latest_version = ${baseVersion}
      returning id, latest_version
    )
    insert into content_versions (item_id, version, data, imported, restored_from, author_id, created_at)
    select id, latest_version, ${data}, ${!authorId}, ${restoredFrom}, ${authorId}, ${now} from item
    returning item_id as id, version`);

export async function publishLatest(db, { kind, ids, authorId, now }) {
  const rowCount = await db.run(sql`
    with items as (
      update content_items set published_version = latest_version, published_at = ${now}
      where kind = ${kind} and id = any (${ids}) and published_version is distinct from latest_version
      returning id, latest_version
    )
    insert into content_events (item_id, version, action, imported, author_id, created_at)
    select id, latest_version, 'published', ${!authorId}, ${authorId}, ${now} from items`);
  if (rowCount > 0) await renewStamp(db, kind);
}

export async function withdrawPublished(db, { kind, id, authorId, now }) {
  const rowCount = await db.run(sql`
    with item as (
      update content_items set published_version = null
      where kind = ${kind} and id = ${id} and published_version is not null
      returning id, latest_version
    )
    insert into content_events (item_id, version, action, imported, author_id, created_at)
    select id, latest_version, 'withdrawn', false, ${authorId}, ${now} from item`);
  if (rowCount > 0) await renewStamp(db, kind);
}
