import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  isFieldLocked,
  listDifferences,
  normalizeDraft,
  obstacleToPublishing,
  Refusal,
  todayInAlmaty,
} from '@botam/domain';
import { insertItem, insertVersion } from '../content/queries.js';
import { orNotFound } from '../http/validate.js';
import { assertLatestVersion, assignKey } from './items.js';
import { deleteItem, findVersion } from './queries.js';

/** Returns the new item's id. */
export async function createDraft({ db, user, now, body }, kind) {
  const data = normalizeDraft(kind, body.data);
  const { id } = await insertItem(db, { kind, key: randomUUID(), data, authorId: user.id, now });
  await assignKey(db, kind, id, data);
  return id;
}

async function addVersion({ db, user, now, body }, kind, item, { data, restoredFrom }) {
  assertLatestVersion(item, body.version);
  if (listDifferences(kind, item.data, data).some(({ field }) => isFieldLocked(kind, item.status, field))) {
    throw new Refusal('already_published');
  }
  // Phones receive the key of a published item, so it changes only at the next publication.
  if (item.publishedVersion === null) await assignKey(db, kind, item.id, data);
  await insertVersion(db, { id: item.id, baseVersion: item.version, data, restoredFrom, authorId: user.id, now });
}

/** Does nothing when no field changed, so a repeated request succeeds and a recipe keeps its sign-off. */
export async function saveDraft(context, kind, item) {
  const data = normalizeDraft(kind, context.body.data);
  if (listDifferences(kind, item.data, data).length > 0) await addVersion(context, kind, item, { data });
}

/** Copies an earlier version into a new one. A recipe's sign-off is copied too, since it was given for that text. */
export async function restoreVersion(context, kind, item) {
  const restoredFrom = context.body.sourceVersion;
  const { data } = orNotFound(await findVersion(context.db, item.id, restoredFrom));
  if (!isDeepStrictEqual(data, item.data)) await addVersion(context, kind, item, { data, restoredFrom });
}

export async function signRecipe(context, kind, item) {
  const { signOff, version } = context.body;
  assertLatestVersion(item, version);
  if (signOff.date > todayInAlmaty(context.now)) {
    throw new Refusal('invalid', { fields: { 'signOff.date': 'date_in_future' } });
  }

  const data = { ...item.data, signOff };
  const refusal = obstacleToPublishing(kind, data);
  if (refusal) throw refusal;
  await addVersion(context, kind, item, { data });
}

export async function deleteDraft(db, item) {
  if (item.status !== 'draft') throw new Refusal('already_published');
  await deleteItem(db, item.id);
}
