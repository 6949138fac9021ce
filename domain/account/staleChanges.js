import { babyId } from '../journey/collections.js';

/**
 * Returns `changes` without those that would restore a record of `tombstones`: the `{ collection, id }` of each record
 * that the user deleted after making `changes`.
 *
 * An undone birth is omitted whole, with any further babies and the patch of its pregnancy.
 */
export function omitStaleChanges(changes, tombstones) {
  const deletedKeys = new Set(tombstones.map(({ collection, id }) => `${collection}:${id}`));
  const isDeleted = (collection, id) => deletedKeys.has(`${collection}:${id}`);

  const undoneBabies = changes.filter(
    ({ op, collection, fields }) =>
      op === 'put' && collection === 'babies' && isDeleted('babies', babyId(fields.pregnancyId, 0)),
  );
  const undonePregnancyIds = undoneBabies.map(({ fields }) => fields.pregnancyId);

  function isStale(change) {
    const { op, collection, id } = change;
    if (op === 'put') return isDeleted(collection, id) || undoneBabies.includes(change);
    return op === 'patch' && collection === 'pregnancies' && undonePregnancyIds.includes(id);
  }

  return changes.filter((change) => !isStale(change));
}
