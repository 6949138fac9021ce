import { MAX_LISTED_NOTICES } from '@botam/domain';
import sql from 'sql-template-tag';

// pg returns bigint as a string; float8 makes the id a JSON number.
const NOTICE_COLUMNS = sql`
  n.id::float8, n.kind, n.target_id as "targetId", n.source_type as "sourceType", n.is_read as "isRead",
  n.created_at as "createdAt"`;

export const listNotices = (db, userId) =>
  db.all(sql`
    select ${NOTICE_COLUMNS} from notices n where n.user_id = ${userId} order by n.id desc limit ${MAX_LISTED_NOTICES}`);

export const markNoticesRead = (db, userId, ids) =>
  db.run(sql`update notices set is_read = true where user_id = ${userId} and id = any(${ids}) and not is_read`);

export const deleteNoticesBefore = (db, cutoff) => db.run(sql`delete from notices where created_at < ${cutoff}`);

/** Binds `token` to one session, replacing both the token's previous session and the session's previous token. */
export async function upsertPushToken(db, { token, sessionHash, platform }) {
  // Serializes concurrent registrations by one session, which would otherwise conflict on session_hash.
  await db.run(sql`select from sessions where token_hash = ${sessionHash} for no key update`);
  await db.run(sql`delete from push_tokens where session_hash = ${sessionHash} and token <> ${token}`);
  await db.run(sql`
    insert into push_tokens (token, session_hash, platform)
    select ${token}, token_hash, ${platform} from sessions where token_hash = ${sessionHash}
    on conflict (token) do update set session_hash = excluded.session_hash, platform = excluded.platform`);
}

export const findPushToken = (db, { token, sessionHash }) =>
  db.one(sql`select token from push_tokens where token = ${token} and session_hash = ${sessionHash}`);

export const listUndeliveredNotices = (db, { token, userId }) =>
  db.all(sql`
    select ${NOTICE_COLUMNS}
    from notices n join users u on u.id = n.user_id
    where n.user_id = ${userId} and u.notify_club and not n.is_muted and not n.is_read
      and not exists (select from notice_deliveries d where d.token = ${token} and d.notice_id = n.id)
    order by n.id desc limit ${MAX_LISTED_NOTICES}`);

export const insertDeliveries = (db, { token, userId, ids }) =>
  db.run(sql`
    insert into notice_deliveries (token, notice_id)
    select ${token}, id from notices where user_id = ${userId} and id = any(${ids}) for key share
    on conflict do nothing`);
