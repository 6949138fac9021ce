import { Refusal, uuid } from '@botam/domain';
import sql from 'sql-template-tag';
import * as z from 'zod';
import { validate } from './validate.js';

const writeHeaders = z.object({ 'idempotency-key': uuid });

export const writeIdOf = (request) => validate(writeHeaders, request.headers)['idempotency-key'];

/**
 * Runs `work` unless this write was applied before, and gives her account's revision either way. It locks her row
 * until the transaction ends, so that one account's writes never race each other.
 */
export async function applyOnce(db, userId, writeId, work) {
  const claim = await db.one(sql`
    with account as (
      select id from users where id = ${userId} for no key update
    ), claimed as (
      insert into applied_writes (user_id, id) select id, ${writeId} from account
      on conflict do nothing
      returning id
    )
    update users set revision = revision + (select count(*) from claimed)
    where id = (select id from account)
    returning revision, exists (select from claimed) as "isNew"`);

  if (!claim) throw new Refusal('signed_out');
  if (claim.isNew) await work(claim.revision);
  return { revision: claim.revision };
}
