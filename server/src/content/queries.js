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

/** With no `authorId`, the version counts as imported. */
export const insertItem = (db, { kind, key, starterKey, data, authorId, now }) =>
  db.one(sql`
    with item as (
      insert into content_items (kind, key, starter_key, latest_version) values (${kind}, ${key}, ${starterKey}, 1)
      returning id
    )
    insert into content_versions (item_id, version, data, imported, author_id, created_at)
    select id, 1, ${data}, ${!authorId}, ${authorId}, ${now} from item
    returning item_id as id, version`);

/** Gives nothing if the item has moved on from `baseVersion`. */
export const insertVersion = (db, { id, baseVersion, data, authorId, now }) =>
  db.one(sql`
    with item as (
      update content_items set latest_version = latest_version + 1
      where id = ${id} and latest_version = ${baseVersion}
      returning id, latest_version
    )
    insert into content_versions (item_id, version, data, imported, author_id, created_at)
    select id, latest_version, ${data}, ${!authorId}, ${authorId}, ${now} from item
    returning item_id as id, version`);

export async function publishLatest(db, { kind, ids, now }) {
  await db.run(sql`
    update content_items set published_version = latest_version, published_at = ${now}
    where kind = ${kind} and id = any (${ids})`);
  await renewStamp(db, kind);
}
