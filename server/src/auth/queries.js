import { CODE_TRIES } from '@botam/domain';
import sql from 'sql-template-tag';

export const replaceCode = (db, { contactHash, codeHash, expiresAt }) =>
  db.run(sql`
    insert into sign_in_codes (contact_hash, code_hash, expires_at)
    values (${contactHash}, ${codeHash}, ${expiresAt})
    on conflict (contact_hash) do update
    set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);

/** Spends a try, or with the right code all of them. Gives `{ matches }`, or nothing if no code is live. */
export const tryCode = (db, { contactHash, codeHash, now }) =>
  db.one(sql`
    update sign_in_codes
    set tries = case when code_hash = ${codeHash} then ${CODE_TRIES} else tries + 1 end
    where contact_hash = ${contactHash} and expires_at > ${now} and tries < ${CODE_TRIES}
    returning code_hash = ${codeHash} as matches`);

export const findOrCreateUser = (db, { phone, email, language, consentVersion, now }) =>
  db.one(sql`
    insert into users (phone, email, language, consent_version, consented_at, created_at)
    values (${phone}, ${email}, ${language}, ${consentVersion}, ${now}, ${now})
    on conflict (${phone ? sql`phone` : sql`email`}) do update
    set consent_version = greatest(users.consent_version, excluded.consent_version),
        consented_at = case when users.consent_version >= excluded.consent_version
                            then users.consented_at else excluded.consented_at end
    returning id`);

export const grantRole = (db, { email, role, now }) =>
  db.one(sql`
    insert into users (email, role, created_at) values (${email}, ${role}, ${now})
    on conflict (email) do update set role = excluded.role
    returning id`);

export const insertSession = (db, { tokenHash, userId, expiresAt }) =>
  db.run(sql`insert into sessions (token_hash, user_id, expires_at) values (${tokenHash}, ${userId}, ${expiresAt})`);

export const findSessionUser = (db, tokenHash) =>
  db.one(sql`
    select u.id, u.role, u.banned, u.display_name as "displayName", u.club_rules_accepted as "clubRulesAccepted",
           (extract(epoch from s.expires_at) * 1000)::float8 as "expiresAtMs"
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash}`);

export const extendSession = (db, tokenHash, expiresAt) =>
  db.run(sql`update sessions set expires_at = ${expiresAt} where token_hash = ${tokenHash}`);

export const deleteSession = (db, tokenHash) => db.run(sql`delete from sessions where token_hash = ${tokenHash}`);

export const deleteExpired = (db, now) =>
  db.run(sql`
    with codes as (delete from sign_in_codes where expires_at < ${now})
    delete from sessions where expires_at < ${now}`);
