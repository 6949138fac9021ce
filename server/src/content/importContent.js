import { isDeepStrictEqual } from 'node:util';
import { CONTENT_KINDS, obstacleToPublishing } from '@botam/domain';
import { insertItem, insertVersion, listDeletedStarterKeys, listLatest, lockKind, publishLatest } from './queries.js';

const isWithdrawn = ({ publishedAt, publishedVersion }) => publishedAt !== null && publishedVersion === null;

/** Stores one item. Returns the `outcome`, and in `draft` the item's id when the import may publish it. */
async function importItem(db, { kind, key, data }, stored, now) {
  if (!stored) {
    const { id } = await insertItem(db, { kind, key, starterKey: key, data, now });
    return { outcome: 'added', draft: id };
  }
  if (!stored.imported || isWithdrawn(stored)) return { outcome: 'kept' };
  if (isDeepStrictEqual(stored.data, data)) {
    return { outcome: 'unchanged', draft: stored.publishedVersion === stored.version ? null : stored.id };
  }
  // Saved calculations name a rule set's version, so new figures need a new version.
  if (CONTENT_KINDS[kind].isImmutable && stored.publishedAt) return { outcome: 'kept' };

  const saved = await insertVersion(db, { id: stored.id, baseVersion: stored.version, data, now });
  return saved ? { outcome: 'updated', draft: saved.id } : { outcome: 'kept' };
}

/** Loads starter `items` as drafts, skipping those that an editor changed, withdrew or deleted. Returns the counts. */
export const importContent = (database, items, { publish, now }) =>
  database.transaction(async (db) => {
    const counts = { added: 0, updated: 0, unchanged: 0, kept: 0, published: 0, heldBack: 0 };

    for (const kind of Object.keys(CONTENT_KINDS)) {
      await lockKind(db, kind);
      const latest = await listLatest(db, kind);
      const deletedKeys = await listDeletedStarterKeys(db, kind);
      const ids = [];
      for (const item of items.filter((candidate) => candidate.kind === kind)) {
        if (deletedKeys.includes(item.key)) {
          counts.kept += 1;
          continue;
        }
        const stored =
          latest.find(({ starterKey }) => starterKey === item.key) ?? latest.find(({ key }) => key === item.key);
        const { outcome, draft } = await importItem(db, item, stored, now);
        counts[outcome] += 1;
        if (!publish || !draft) continue;
        if (obstacleToPublishing(kind, item.data)) counts.heldBack += 1;
        else ids.push(draft);
      }
      if (ids.length > 0) await publishLatest(db, { kind, ids, now });
      counts.published += ids.length;
    }
    return counts;
  });
