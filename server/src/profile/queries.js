import { COLLECTIONS, DEFAULT_PROFILE } from '@botam/domain';
import sql, { join, raw } from 'sql-template-tag';

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

// Names of tables and columns come from the domain's strict schemas, never from a request.
const identifier = (name) => raw(`"${snakeCase(name)}"`);
const columnsOf = (fields) => join(Object.keys(fields).map(identifier));
const jsonOf = (names) =>
  sql`json_build_object(${join(names.map((name) => sql`'${raw(name)}', ${identifier(name)}`))})`;

/** `fields` as a row of `table`, each value in its column's type. */
function asRow(table, fields) {
  const values = Object.fromEntries(Object.entries(fields).map(([name, value]) => [snakeCase(name), value]));
  return sql`json_populate_record(null::${identifier(table)}, ${JSON.stringify(values)})`;
}

const PROFILE = jsonOf(['id', 'phone', 'email', 'role', 'banned', 'banReason', ...Object.keys(DEFAULT_PROFILE)]);

const RECORDS = join(
  Object.entries(COLLECTIONS).map(
    ([name, { fields }]) => sql`
      (select coalesce(json_object_agg(id, ${jsonOf(['id', ...Object.keys(fields.shape)])}), '{}')
       from ${identifier(name)} where user_id = users.id) as "${raw(name)}"`,
  ),
);

/** One statement, so the records are exactly those of the revision. */
export const readSnapshot = (db, userId) =>
  db.one(sql`select revision, ${PROFILE} as profile, ${RECORDS} from users where id = ${userId}`);

export const updateProfile = (db, userId, { fields }) =>
  db.run(sql`
    update users set (${columnsOf(fields)}) = (select ${columnsOf(fields)} from ${asRow('users', fields)})
    where id = ${userId}`);

/** Returns a SQL condition that is false when `fields` refers to a parent record that does not exist. */
function buildParentCondition(userId, collection, fields) {
  const { parent } = COLLECTIONS[collection];
  if (!parent || !(parent.field in fields)) return sql`true`;
  return sql`exists (
    select from ${identifier(parent.collection)} where user_id = ${userId} and id = ${fields[parent.field]})`;
}

export const upsertRecord = (db, userId, { collection, id, fields }) =>
  db.run(sql`
    insert into ${identifier(collection)} (user_id, id, ${columnsOf(fields)})
    select ${userId}, id, ${columnsOf(fields)} from ${asRow(collection, { id, ...fields })}
    where ${buildParentCondition(userId, collection, fields)}
    on conflict (user_id, id) do update
    set ${join(Object.keys(fields).map((name) => sql`${identifier(name)} = excluded.${identifier(name)}`))}`);

export const updateRecord = (db, userId, { collection, id, fields }) =>
  db.run(sql`
    update ${identifier(collection)}
    set (${columnsOf(fields)}) = (select ${columnsOf(fields)} from ${asRow(collection, fields)})
    where user_id = ${userId} and id = ${id} and ${buildParentCondition(userId, collection, fields)}`);

export const deleteRecord = (db, userId, { collection, id }) =>
  db.run(sql`delete from ${identifier(collection)} where user_id = ${userId} and id = ${id}`);

export async function countRecords(db, userId, collection) {
  const { count } = await db.one(sql`select count(*)::int from ${identifier(collection)} where user_id = ${userId}`);
  return count;
}

/** Waits for the user's writes in progress, and blocks new ones until the transaction ends. */
export const lockUser = (db, userId) => db.run(sql`select from users where id = ${userId} for no key update`);

export const deleteUser = (db, userId) =>
  db.run(sql`
    with limits as (delete from rate_limits where key like '%:' || ${userId})
    delete from users where id = ${userId}`);
