import { addDays } from '../time/calendar.js';
import { findGivenRecord, getVaccineRecordId } from './collections.js';
import { addDuration, getWindowEnd, getWindowStart, sortVaccines } from './schedule.js';

// A dose that was moved to the end of its window, or past it, stays due for this long.
const MOVED_DOSE_WINDOW_DAYS = 14;

const getLaterDate = (a, b) => (a > b ? a : b);

/**
 * A dose is a schedule item resolved for one baby:
 *
 * - `vaccine`: the schedule item, or null once editors have withdrawn it;
 * - `status`: 'planned', 'upcoming', 'due', 'late', 'unmarked', 'postponed' or 'given' (see docs/vaccinations.md);
 * - `date`: when it was given or is expected; null when unknown;
 * - `earliestDate`: the first day that the age and the minimum interval allow; null unless pending;
 * - `isShifted`: `date` comes from the minimum interval after the previous dose;
 * - `isTentative`: `date` is only a lower bound, which advances with `today`;
 * - `isMarked`: the dose has a record;
 * - `hasDateConflict`: the recorded date precedes the birth date, so `date` is null.
 */
const createDose = ({ id, name, abbreviation }, fields) => ({
  id,
  name,
  abbreviation,
  earliestDate: null,
  isShifted: false,
  isTentative: false,
  isMarked: false,
  hasDateConflict: false,
  ...fields,
});

function createGivenDose(vaccine, record, birthDate) {
  const hasDateConflict = record.date !== null && record.date < birthDate;
  return createDose(vaccine ?? { ...record, id: record.vaccineId }, {
    vaccine,
    status: 'given',
    date: hasDateConflict ? null : record.date,
    isMarked: true,
    hasDateConflict,
  });
}

// A series starts on time without its birth dose. Otherwise a declined hepatitis B dose would delay the combined
// doses, which also cover pertussis, indefinitely.
const isSkippedBirthDose = ({ vaccine, isTentative }) => vaccine.ageFrom === 0 && isTentative;

function getEarliestTiming(vaccine, previousDose, birthDate) {
  const windowStart = getWindowStart(vaccine, birthDate);
  if (previousDose?.date && !isSkippedBirthDose(previousDose)) {
    const date = addDuration(previousDose.date, vaccine.minInterval, vaccine.minIntervalUnit);
    if (date > windowStart) return { date, isShifted: true, isTentative: previousDose.isTentative };
  }
  return { date: windowStart, isShifted: false, isTentative: false };
}

function applyPostponement(earliest, postponement, today) {
  if (postponement.date === null) return { date: getLaterDate(earliest.date, today), isTentative: true };
  return postponement.date >= earliest.date ? { date: postponement.date } : earliest;
}

function createPendingDose(vaccine, { postponement, previousDose, isTracked, birthDate, today }) {
  const earliest = getEarliestTiming(vaccine, previousDose, birthDate);
  const timing = postponement ? applyPostponement(earliest, postponement, today) : earliest;
  const dose = createDose(vaccine, {
    vaccine,
    earliestDate: earliest.date,
    isMarked: Boolean(postponement),
    ...timing,
  });

  if (postponement && (dose.isTentative || dose.date > today)) return { ...dose, status: 'postponed' };
  if (dose.date > today) return { ...dose, status: 'upcoming' };

  const isMoved = dose.isMarked || dose.isShifted;
  const isWithinMovedWindow = isMoved && today <= addDays(dose.date, MOVED_DOSE_WINDOW_DAYS);
  if (isWithinMovedWindow || today <= getWindowEnd(vaccine, birthDate)) return { ...dose, status: 'due' };

  return isTracked ? { ...dose, status: 'late', date: today, isTentative: true } : { ...dose, status: 'unmarked' };
}

function listWithdrawnDoses({ vaccines, vaccineRecords, baby }) {
  const publishedIds = new Set(vaccines.map(({ id }) => id));
  return Object.values(vaccineRecords)
    .filter(({ vaccineId }) => !publishedIds.has(vaccineId))
    .filter((record) => record === findGivenRecord(vaccineRecords, baby.id, record.vaccineId))
    .map((record) => createGivenDose(null, record, baby.birthDate));
}

/** Returns the doses of `baby` in schedule order, followed by the given doses that are no longer published. */
export function listDoses({ vaccines, vaccineRecords, baby, today }) {
  const { birthDate } = baby;
  const schedule = sortVaccines(vaccines);
  const findPostponement = ({ id }) => vaccineRecords[getVaccineRecordId(baby.id, id, 'postponed')];

  // Doses before the first marked visit may have been given before the user joined, so they are never late.
  const firstMarked = schedule.find(
    (vaccine) => findGivenRecord(vaccineRecords, baby.id, vaccine.id) || findPostponement(vaccine),
  );
  const trackingStart = firstMarked ? getWindowStart(firstMarked, birthDate) : null;

  const doses = [];
  const dosesByCode = new Map();
  for (const vaccine of schedule) {
    const givenRecord = findGivenRecord(vaccineRecords, baby.id, vaccine.id);
    const previousDose = dosesByCode.get(vaccine.previousCode);
    if (vaccine.retired && !givenRecord) {
      // The series continues from the dose before the retired one.
      dosesByCode.set(vaccine.code, previousDose);
      continue;
    }

    const postponement = findPostponement(vaccine);
    const isTracked = trackingStart !== null && trackingStart <= getWindowStart(vaccine, birthDate);
    const dose = givenRecord
      ? createGivenDose(vaccine, givenRecord, birthDate)
      : createPendingDose(vaccine, { postponement, previousDose, isTracked, birthDate, today });
    doses.push(dose);
    dosesByCode.set(vaccine.code, dose);
  }
  return [...doses, ...listWithdrawnDoses({ vaccines, vaccineRecords, baby })];
}

/** Returns the doses of an unborn baby. Their `date` is null when `dueDate` is not known. */
export const listPlannedDoses = (vaccines, dueDate) =>
  sortVaccines(vaccines)
    .filter(({ retired }) => !retired)
    .map((vaccine) =>
      createDose(vaccine, { vaccine, status: 'planned', date: dueDate ? getWindowStart(vaccine, dueDate) : null }),
    );
