import { randomUUID } from 'node:crypto';
import { CONTENT_KINDS, getDraftKey, Refusal } from '@botam/domain';
import { orNotFound } from '../http/validate.js';
import { findItem, findItemByKey, updateKey } from './queries.js';

export const getItem = async (db, kind, id) => orNotFound(await findItem(db, kind, id));

/** Throws `stale_version` unless `version`, which the editor was shown, is still the item's latest. */
export function assertLatestVersion(item, version) {
  if (item.version !== version) throw new Refusal('stale_version');
}

/**
 * Sets the item's key from `data`, or to a random value while its key fields are incomplete. Throws `duplicate_item`
 * with the `id` of the item that already has the key in any letter case.
 */
export async function assignKey(db, kind, id, data) {
  if (!CONTENT_KINDS[kind].keyOf) return;

  const key = getDraftKey(kind, data) ?? randomUUID();
  const existing = await findItemByKey(db, kind, key);
  if (existing && existing.id !== id) throw new Refusal('duplicate_item', { id: existing.id });
  if (existing?.key !== key) await updateKey(db, id, key);
}
