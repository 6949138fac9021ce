import { patchProfile, putRecord } from './changes.js';
import { COLLECTIONS } from './collections.js';
import { DEFAULT_PROFILE } from './profile.js';

const holds = (snapshot, name) => Object.keys(snapshot[name]).length > 0;

export const hasRecords = (snapshot) => Object.keys(COLLECTIONS).some((name) => holds(snapshot, name));

function belongsToStage(name) {
  const { parent } = COLLECTIONS[name];
  return parent ? belongsToStage(parent.collection) : name === 'pregnancies';
}

/** The changes that add a guest's data to an account. The account's own stage, records and settings win. */
export function guestImportChanges(guest, account) {
  const settings = Object.entries(DEFAULT_PROFILE)
    .filter(([key, unset]) => key !== 'language' && account.profile[key] === unset && guest.profile[key] !== unset)
    .map(([key]) => patchProfile({ [key]: guest.profile[key] }));

  const records = Object.keys(COLLECTIONS)
    .filter((name) => !(belongsToStage(name) && holds(account, 'pregnancies')))
    .flatMap((name) =>
      Object.values(guest[name])
        .filter(({ id }) => !(id in account[name]))
        .map(({ id, ...fields }) => putRecord(name, id, fields)),
    );

  return [...settings, ...records];
}
