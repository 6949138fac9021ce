import sql from 'sql-template-tag';
import { isQuestionVisible } from '../db/postVisibility.js';

export async function listClubIds(db, userId) {
  const rows = await db.all(sql`select club_id as id from memberships where user_id = ${userId}`);
  return rows.map(({ id }) => id);
}

/** `latestTitle` is the title of the club's newest question that `userId` may see, or null. */
export const listClubs = (db, userId) =>
  db.all(sql`
    select m.club_id as id,
           (select q.title from questions q
            where q.club_id = m.club_id and ${isQuestionVisible(userId)}
            order by q.sequence_number desc limit 1) as "latestTitle"
    from memberships m
    where m.user_id = ${userId}
    order by m.club_id`);

export const replaceMemberships = (db, userId, clubIds) =>
  db.run(sql`
    with removed as (delete from memberships where user_id = ${userId} and club_id <> all (${clubIds}::text[]))
    insert into memberships (user_id, club_id) select ${userId}, unnest(${clubIds}::text[])
    on conflict do nothing`);
