import { patchRecord, putRecord, removeRecord } from '../account/changes.js';
import { babyId, tickId } from './collections.js';

export const startPregnancy = (id, dueDate, now) =>
  putRecord('pregnancies', id, { dueDate, status: 'active', createdAt: now.toISOString() });

/** A patch of only those `fields` that differ from the record's, so that it undoes no edit from another phone. */
export function patchDifferences(collection, record, fields) {
  const changed = Object.entries(fields).filter(([key, value]) => record[key] !== value);
  return changed.length > 0 ? [patchRecord(collection, record.id, Object.fromEntries(changed))] : [];
}

/** The changes that enter a birth, or correct one. Babies past those that `stage` already has are added. */
export function saveBirth({ pregnancy, babies: known, hiddenBabies }, { birthDate, dueDate, babies }) {
  return [
    ...patchDifferences('pregnancies', pregnancy, { status: 'born', dueDate }),
    ...hiddenBabies.flatMap((baby) => patchDifferences('babies', baby, { birthDate })),
    ...babies.flatMap((details, position) => {
      if (known[position]) return patchDifferences('babies', known[position], { ...details, birthDate });
      const id = babyId(pregnancy.id, hiddenBabies.length + position);
      return putRecord('babies', id, { ...details, pregnancyId: pregnancy.id, birthDate, hidden: false });
    }),
  ];
}

export function setActionDone(pregnancyId, week, done, today) {
  const id = tickId(pregnancyId, week);
  return done ? putRecord('ticks', id, { pregnancyId, doneOn: today }) : removeRecord('ticks', id);
}

/** Takes back a birth that was entered by mistake. */
export const undoBirth = ({ pregnancy, babies, hiddenBabies }) => [
  ...[...babies, ...hiddenBabies].map(({ id }) => removeRecord('babies', id)),
  patchRecord('pregnancies', pregnancy.id, { status: 'active' }),
];

export function undoEnding({ id }, allBabies) {
  const isBorn = Object.values(allBabies).some(({ pregnancyId }) => pregnancyId === id);
  return patchRecord('pregnancies', id, { status: isBorn ? 'born' : 'active' });
}

/** For a mother who comes to Botam with the baby already born. */
export function startWithBirth(id, birth, now) {
  const start = startPregnancy(id, birth.dueDate, now);
  return [start, ...saveBirth({ pregnancy: { id, ...start.fields }, babies: [], hiddenBabies: [] }, birth)];
}
