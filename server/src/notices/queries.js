import { MAX_LISTED_NOTICES } from '@botam/domain';
import sql from 'sql-template-tag';
import { isAnswerVisible, isThreadVisible } from '../db/postVisibility.js';

/**
 * Selects the newest notices of `userId` that satisfy `condition`. Visibility and titles are resolved at read time, so
 * a later block also hides the notice. The id is cast because pg returns bigint as a string.
 */
const selectNotices = (userId, condition) => sql`
  select n.id::float8, n.kind, n.target_id as "targetId", n.source_type as "sourceType", n.is_read as "isRead",
         n.created_at as "createdAt",
         coalesce(nullif(q.title, ''), (select name from rooms where id = n.target_id)) as "targetTitle"
  from notices n
  left join questions q on q.id = n.target_id and ${isThreadVisible(userId)}
  left join answers a on a.id = n.source_id and a.question_id = q.id and ${isAnswerVisible(userId)}
  where n.user_id = ${userId} and (n.kind not in ('answer', 'reply') or a.id is not null) and ${condition}
  order by n.id desc limit ${MAX_LISTED_NOTICES}`;

export const listNotices = (db, userId) => db.all(selectNotices(userId, sql`true`));

export const listUndeliveredNotices = (db, { token, userId }) =>
  db.all(
    selectNotices(
      userId,
      sql`not n.is_read and not n.is_muted
        and (select notify_club from users where id = ${userId})
        and not exists (select from notice_deliveries d where d.token = ${token} and d.notice_id = n.id)`,
    ),
  );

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

export const insertDeliveries = (db, { token, userId, ids }) =>
  db.run(sql`
    insert into notice_deliveries (token, notice_id)
    select ${token}, id from notices where user_id = ${userId} and id = any(${ids}) for key share
    on conflict do nothing`);
