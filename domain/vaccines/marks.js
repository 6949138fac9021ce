import { putRecord, removeRecord } from '../account/changes.js';
import { findGivenRecord, getVaccineRecordId } from './collections.js';

const COLLECTION = 'vaccineRecords';

function putMark(babyId, { id: vaccineId, name, abbreviation }, state, date) {
  const id = getVaccineRecordId(babyId, vaccineId, state);
  return putRecord(COLLECTION, id, { babyId, vaccineId, state, date, name, abbreviation });
}

const removeMark = (babyId, dose, state) => removeRecord(COLLECTION, getVaccineRecordId(babyId, dose.id, state));

function buildDoseChanges({ babyId, dose, isGiven, state, date }) {
  if (state === 'given') return [putMark(babyId, dose, 'given', date)];

  // A device that does not show the dose as given must not remove another device's given record.
  const changes = isGiven ? [removeMark(babyId, dose, 'given'), removeMark(babyId, dose, 'given_undated')] : [];
  if (state === 'postponed') return [...changes, putMark(babyId, dose, 'postponed', date)];
  return [...changes, removeMark(babyId, dose, 'postponed')];
}

/**
 * Returns the changes that set `doses` to `state` ('given', 'postponed' or 'due') for each of `babyIds`. `doses` come
 * from one baby's timeline. A sibling's given dose changes only when that baby's is given too, as a correction.
 */
export const buildDoseMarkChanges = ({ vaccineRecords, babyIds, doses, state, date }) =>
  babyIds.flatMap((babyId) =>
    doses.flatMap((dose) => {
      const isGiven = findGivenRecord(vaccineRecords, babyId, dose.id) !== undefined;
      if (isGiven && dose.status !== 'given') return [];
      return buildDoseChanges({ babyId, dose, isGiven, state, date });
    }),
  );

/** Returns the changes for "all given so far". They carry no date, so that the PDF never shows an assumed one. */
export const buildCatchUpChanges = ({ baby, visits }) =>
  visits
    .flatMap(({ doses }) => doses)
    .filter(({ status }) => status === 'unmarked')
    .map((dose) => putMark(baby.id, dose, 'given_undated', null));

/** Returns the changes that restore `vaccineRecords` after `changes` have been applied to it. */
export const invertDoseMarkChanges = (changes, vaccineRecords) =>
  changes.map((change) => {
    if (!(change.id in vaccineRecords)) return removeRecord(COLLECTION, change.id);
    const { id, ...fields } = vaccineRecords[change.id];
    return putRecord(COLLECTION, id, fields);
  });
