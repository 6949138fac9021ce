import { COLLECTIONS, growingCollections, omitStaleChanges, Refusal, stageOf, todayInAlmaty } from '@botam/domain';
import { countRecords, deleteRecord, readSnapshot, updateProfile, updateRecord, upsertRecord } from './queries.js';
import { deleteExcessTombstones, deleteTombstones, listLaterTombstones, upsertTombstones } from './tombstoneQueries.js';

const RECORD_QUERIES = { put: upsertRecord, patch: updateRecord, remove: deleteRecord };

async function selectCurrentChanges({ db, user }, changes, origin) {
  if (!changes.some(({ op }) => op === 'put')) return changes;
  return omitStaleChanges(changes, await listLaterTombstones(db, user.id, origin));
}

async function updateTombstones({ db, user }, changes, origin) {
  const puts = changes.filter(({ op }) => op === 'put');
  const removals = changes.filter(({ op }) => op === 'remove');

  if (puts.length > 0) await deleteTombstones(db, user.id, puts);
  if (removals.length > 0) {
    await upsertTombstones(db, user.id, removals, origin);
    await deleteExcessTombstones(db, user.id);
  }
}

/** The database's side of the domain's `applyChanges`. `write` matches `changesRequestSchema`. */
export async function saveChanges(context, write) {
  const { db, user, now, features } = context;
  const origin = { installId: write.installId, madeAt: new Date(Math.max(0, now - write.ageMs)) };
  const changes = await selectCurrentChanges(context, write.changes, origin);

  // Her name stands on her old posts, so changing it is a public write.
  if (user.banned && changes.some(({ collection, fields }) => collection === 'profile' && fields.displayName)) {
    throw new Refusal('banned');
  }

  for (const change of changes) {
    await (change.collection === 'profile' ? updateProfile : RECORD_QUERIES[change.op])(db, user.id, change);
  }
  await updateTombstones(context, changes, origin);
  for (const name of growingCollections(changes)) {
    if ((await countRecords(db, user.id, name)) > COLLECTIONS[name].max) throw new Refusal('too_many_records');
  }

  if (changes.some(({ collection }) => collection === 'pregnancies' || collection === 'babies')) {
    const stage = stageOf(await readSnapshot(db, user.id), todayInAlmaty(now));
    for (const feature of features) await feature.onStageChange?.(context, stage);
  }
}
