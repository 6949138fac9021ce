import { COLLECTIONS, growingCollections, Refusal, stageOf, todayInAlmaty } from '@botam/domain';
import { countRecords, deleteRecord, readSnapshot, updateProfile, updateRecord, upsertRecord } from './queries.js';

const RECORD_QUERIES = { put: upsertRecord, patch: updateRecord, remove: deleteRecord };

/** The database's side of the domain's `applyChanges`. */
export async function saveChanges(context, changes) {
  const { db, user, now, features } = context;
  // Her name stands on her old posts, so changing it is a public write.
  if (user.banned && changes.some(({ collection, fields }) => collection === 'profile' && fields.displayName)) {
    throw new Refusal('banned');
  }

  for (const change of changes) {
    await (change.collection === 'profile' ? updateProfile : RECORD_QUERIES[change.op])(db, user.id, change);
  }
  for (const name of growingCollections(changes)) {
    if ((await countRecords(db, user.id, name)) > COLLECTIONS[name].max) throw new Refusal('too_many_records');
  }

  if (changes.some(({ collection }) => collection === 'pregnancies' || collection === 'babies')) {
    const stage = stageOf(await readSnapshot(db, user.id), todayInAlmaty(now));
    for (const feature of features) await feature.onStageChange?.(context, stage);
  }
}
