import { isDeepStrictEqual } from 'node:util';
import { CONTENT_KINDS, obstacleToPublishing } from '@botam/domain';
import { insertItem, insertVersion, listLatest, publishLatest } from './queries.js';

const isWithdrawn = ({ publishedAt, publishedVersion }) => publishedAt !== null && publishedVersion === null;

/** Stores one item. Gives the `outcome`, and the id of the `draft` if there is one for the import to publish. */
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
  if (kind === 'rule-sets' && stored.publishedAt) return { outcome: 'kept' };

  const saved = await insertVersion(db, { id: stored.id, baseVersion: stored.version, data, now });
  return saved ? { outcome: 'updated', draft: saved.id } : { outcome: 'kept' };
}

/** Loads starter `items` as drafts, leaving alone all that an editor has changed or withdrawn. Gives the counts. */
export const importContent = (database, items, { publish, now }) =>
  database.transaction(async (db) => {
    const counts = { added: 0, updated: 0, unchanged: 0, kept: 0, published: 0, heldBack: 0 };

    for (const kind of Object.keys(CONTENT_KINDS)) {
      const latest = await listLatest(db, kind);
      const ids = [];
      for (const item of items.filter((candidate) => candidate.kind === kind)) {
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
