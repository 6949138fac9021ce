import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { createStageChanges } from '../../../dev/stageChanges.js';
import {
  applyChanges,
  buildDoseMarkChanges,
  buildVaccineTimelines,
  changesSchema,
  emptySnapshot,
  stageOf,
  vaccineSchema,
} from '../../index.js';

const CONTENT_DIRECTORY = new URL('../../../content/vaccines/', import.meta.url);

export const VACCINES = readdirSync(CONTENT_DIRECTORY).map((file) => ({
  id: randomUUID(),
  ...vaccineSchema.parse(parse(readFileSync(new URL(file, CONTENT_DIRECTORY), 'utf8'))),
}));

export const patchVaccine = (code, fields) =>
  VACCINES.map((vaccine) => (vaccine.code === code ? { ...vaccine, ...fields } : vaccine));

/** Returns a mutable account on the day `today`. `details` are those of `createStageChanges`. */
export function createFamily({ today, vaccines = VACCINES, ...details }) {
  const family = {
    today,
    vaccines,
    records: applyChanges(emptySnapshot(), createStageChanges(details, new Date(0))),

    getStage: () => stageOf(family.records, family.today),
    getTimelines: () =>
      buildVaccineTimelines({ ...family, stage: family.getStage(), vaccineRecords: family.records.vaccineRecords }),
    getVisits: (babyIndex = 0) => family.getTimelines()[babyIndex].visits,
    getVisit: (key) => family.getVisits().find((visit) => visit.key === key),
    getDoses: (babyIndex) => family.getVisits(babyIndex).flatMap(({ doses }) => doses),
    getDose: (code, babyIndex) => family.getDoses(babyIndex).find(({ vaccine }) => vaccine?.code === code),

    applyChanges(changes) {
      family.records = applyChanges(family.records, changesSchema.parse({ changes }).changes);
    },

    /** Marks from the timeline of the first of `babyIndexes`. Returns the changes. */
    markDoses(codes, state, date = null, babyIndexes = [0]) {
      const changes = buildDoseMarkChanges({
        vaccineRecords: family.records.vaccineRecords,
        babyIds: babyIndexes.map((index) => family.getStage().babies[index].id),
        doses: codes.map((code) => family.getDose(code, babyIndexes[0])),
        state,
        date,
      });
      family.applyChanges(changes);
      return changes;
    },
  };
  return family;
}
