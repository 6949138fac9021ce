import sql from 'sql-template-tag';

const MAX_TOMBSTONES_PER_USER = 5000;

// The `origin` of a write is `{ installId, madeAt }`: on which phone the user made it, and when.

/**
 * Lists the records that another phone deleted after `origin.madeAt`. One phone's writes arrive in order, and network
 * latency can make its Undo look older than its deletion, so its own tombstones are left out.
 */
export const listLaterTombstones = (db, userId, { installId, madeAt }) =>
  db.all(sql`
    select collection, record_id as id from tombstones
    where user_id = ${userId} and deleted_at > ${madeAt} and install_id is distinct from ${installId}`);

const selectRecordKeys = (records) => sql`
  select distinct * from unnest(
    ${records.map(({ collection }) => collection)}::text[], ${records.map(({ id }) => id)}::text[]
  ) as record (collection, id)`;

/** Keeps the latest deletion of each of `records`. */
export const upsertTombstones = (db, userId, records, { installId, madeAt }) =>
  db.run(sql`
    insert into tombstones (user_id, collection, record_id, deleted_at, install_id)
    select ${userId}, collection, id, ${madeAt}, ${installId} from (${selectRecordKeys(records)}) record
    on conflict (user_id, collection, record_id) do update
    set deleted_at = excluded.deleted_at, install_id = excluded.install_id
    where excluded.deleted_at > tombstones.deleted_at`);

export const deleteTombstones = (db, userId, records) =>
  db.run(sql`
    delete from tombstones where user_id = ${userId} and (collection, record_id) in (${selectRecordKeys(records)})`);

export const deleteExcessTombstones = (db, userId) =>
  db.run(sql`
    delete from tombstones
    where user_id = ${userId} and (collection, record_id) in (
      select collection, record_id from tombstones where user_id = ${userId}
      order by deleted_at desc offset ${MAX_TOMBSTONES_PER_USER})`);
