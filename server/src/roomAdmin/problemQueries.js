import sql from 'sql-template-tag';
import { limitToPage } from '../db/numberedPages.js';

// `reporter_id` is left out: an editor never learns who reported a problem.
const PROBLEM_COLUMNS = sql`
  p.id, p.reason, p.note, p.state, p.created_at as "createdAt", r.id as "roomId", r.name as "roomName"`;

const PROBLEM_SOURCE = sql`from reports p join rooms r on r.id = p.target_id where p.target_type = 'room'`;

/** Open problems are listed oldest first, and resolved ones latest first. */
export async function listProblems(db, { state, ...pagination }) {
  const source = sql`${PROBLEM_SOURCE} and p.state = ${state}`;
  const order = state === 'open' ? sql`p.created_at, p.id` : sql`p.resolved_at desc, p.id`;
  const [items, { total }] = await Promise.all([
    db.all(sql`select ${PROBLEM_COLUMNS} ${source} order by ${order} ${limitToPage(pagination)}`),
    db.one(sql`select coalesce(sum(problem_count), 0)::int as total from room_problem_counts where state = ${state}`),
  ]);
  return { items, total };
}

export const listOpenRoomProblems = (db, roomId) =>
  db.all(sql`
    select ${PROBLEM_COLUMNS} ${PROBLEM_SOURCE} and p.state = 'open' and r.id = ${roomId}
    order by p.created_at, p.id`);

/** Returns undefined when `id` is not a room problem: reports on posts belong to moderators. */
export const resolveProblem = ({ db, user, now }, id, state) =>
  db.one(sql`
    update reports set state = ${state}, resolved_at = ${now}, resolved_by = ${user.id}
    where id = ${id} and target_type = 'room'
    returning id`);

export const resolveProblemsByReason = ({ db, user, now }, roomId, reason) =>
  db.run(sql`
    update reports set state = 'actioned', resolved_at = ${now}, resolved_by = ${user.id}
    where target_type = 'room' and target_id = ${roomId} and reason = ${reason} and state = 'open'`);
