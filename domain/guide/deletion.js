import { patchRecord, removeRecord } from '../account/changes.js';

// Checklists and their items are deleted in two steps: a soft delete, then a purge once Undo has expired.
// Undo is therefore a patch. As a put, it would let an offline phone overwrite newer edits and recreate records
// that another phone has deleted.

const SOFT_DELETE_COLLECTIONS = ['checklists', 'checklistItems'];

export const softDeleteEntry = (collection, id, installId) => patchRecord(collection, id, { deletedBy: installId });

export const restoreEntry = (collection, id) => patchRecord(collection, id, { deletedBy: null });

/** Removes only what `installId` soft-deleted, because another phone may have an Undo that is not synced yet. */
export function purgeDeletedEntries(records, installId) {
  return SOFT_DELETE_COLLECTIONS.flatMap((collection) =>
    Object.values(records[collection])
      .filter(({ deletedBy }) => deletedBy === installId)
      .map(({ id }) => removeRecord(collection, id)),
  );
}
