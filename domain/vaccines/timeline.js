import { daysBetween } from '../time/calendar.js';
import { listDoses, listPlannedDoses } from './doses.js';

const IMMINENT_DAYS = 14;

export const isVaccinationPending = ({ status }) => status !== 'given' && status !== 'unmarked';

/**
 * Returns the pending dose or visit that comes next, or undefined. A fixed date within 14 days takes precedence, so
 * that a declined or indefinitely postponed dose does not hide the coming visit.
 */
export function findNextVaccination(items, today) {
  const pending = items.filter(isVaccinationPending);
  if (pending[0]?.status === 'planned') return pending[0];

  pending.sort((a, b) => daysBetween(b.date, a.date));
  return (
    pending.find(({ date, isTentative }) => !isTentative && daysBetween(today, date) <= IMMINENT_DAYS) ?? pending[0]
  );
}

function groupDoses(doses, getKey) {
  const groups = new Map();
  for (const dose of doses) {
    const key = getKey(dose);
    groups.set(key, [...(groups.get(key) ?? []), dose]);
  }
  return [...groups];
}

const getVisitKey = ({ vaccine }) => (vaccine ? `${vaccine.ageFrom}-${vaccine.ageUnit}` : 'other');

function getVisitAge(doses) {
  const [{ vaccine }] = doses;
  if (!vaccine) return null;
  return { unit: vaccine.ageUnit, from: vaccine.ageFrom, to: Math.max(...doses.map((dose) => dose.vaccine.ageTo)) };
}

/** Returns the status fields of the next dose. When all are given, `date` is null unless they share one. */
function summarizeDoses(doses, today) {
  const nextDose = findNextVaccination(doses, today) ?? doses.find((dose) => dose.status === 'unmarked');
  const { status, date, isShifted, isTentative } = nextDose ?? doses[0];
  return {
    status,
    date: nextDose || doses.every((dose) => dose.date === date) ? date : null,
    isShifted,
    isTentative,
    hasDateConflict: doses.some((dose) => dose.hasDateConflict),
  };
}

const buildVisits = (allDoses, today) =>
  groupDoses(allDoses, getVisitKey).map(([key, doses]) => ({
    key,
    age: getVisitAge(doses),
    doses,
    ...summarizeDoses(doses, today),
  }));

/**
 * Returns `{ baby, visits }` for each visible baby of `stage`. Before the birth there is one planned timeline whose
 * `baby` is null, and an ended stage has none. The visit that holds withdrawn doses has a null `age`.
 */
export function buildVaccineTimelines({ stage, vaccines, vaccineRecords, today }) {
  if (stage.kind === 'ended') return [];
  if (stage.kind !== 'baby')
    return [{ baby: null, visits: buildVisits(listPlannedDoses(vaccines, stage.dueDate), today) }];

  return stage.babies.map((baby) => ({
    baby,
    visits: buildVisits(listDoses({ vaccines, vaccineRecords, baby, today }), today),
  }));
}

/** Splits `visits` into one entry per fixed date, sorted by date. Each entry has the shape of a visit. */
export function splitVisitsByDate(visits, today) {
  const hasFixedDate = ({ date, isTentative }) => date !== null && !isTentative;
  return visits
    .flatMap((visit) =>
      groupDoses(visit.doses.filter(hasFixedDate), ({ date }) => date).map(([, doses]) => ({
        ...visit,
        doses,
        ...summarizeDoses(doses, today),
      })),
    )
    .sort((a, b) => daysBetween(b.date, a.date));
}
