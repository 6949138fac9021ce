import { addDays } from '../time/calendar.js';
import { listDoses } from './doses.js';
import { isVaccinationPending } from './timeline.js';

/** Returns a candidate for the day before each fixed date. They share `key`, so the planner keeps one per day. */
export function listVaccineReminders({ stage, records: { profile, vaccineRecords }, library: { vaccines }, today }) {
  if (stage.kind !== 'baby' || !profile.notifyVaccines) return [];

  return stage.babies.flatMap((baby) =>
    listDoses({ vaccines, vaccineRecords, baby, today })
      .filter((dose) => isVaccinationPending(dose) && !dose.isTentative)
      .map(({ date }) => ({
        kind: 'vaccine',
        key: 'visit',
        date: addDays(date, -1),
        link: `vaccinations?babyId=${baby.id}`,
      })),
  );
}
