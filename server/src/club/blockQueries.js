import sql from 'sql-template-tag';

const TABLES = {
  user: { blocks: sql`user_blocks`, targets: sql`users` },
  thread: { blocks: sql`thread_blocks`, targets: sql`questions` },
};

export const BLOCK_KINDS = Object.keys(TABLES);

/** Does nothing when the target does not exist. */
export const insertBlock = (db, userId, { kind, id }, now) =>
  db.run(sql`
    insert into ${TABLES[kind].blocks} (user_id, target_id, created_at)
    select ${userId}, id, ${now} from ${TABLES[kind].targets} where id = ${id} for key share
    on conflict do nothing`);

export async function countBlocks(db, userId, kind) {
  const { count } = await db.one(sql`select count(*)::int from ${TABLES[kind].blocks} where user_id = ${userId}`);
  return count;
}

export const deleteBlock = (db, userId, { kind, id }) =>
  db.run(sql`delete from ${TABLES[kind].blocks} where user_id = ${userId} and target_id = ${id}`);

/** `label` is the user's display name or the question's title. It is null for a hidden or deleted question. */
export const listBlocks = (db, userId) =>
  db.all(sql`
    select kind, id, label from (
      select 'user' as kind, u.id, u.display_name as label, b.created_at
      from user_blocks b join users u on u.id = b.target_id
      where b.user_id = ${userId}
      union all
      select 'thread', q.id, case when not (q.hidden or q.deleted) then q.title end, b.created_at
      from thread_blocks b join questions q on q.id = b.target_id
      where b.user_id = ${userId}
    ) blocks
    order by created_at desc, id`);
