import * as z from 'zod';
import { calendarDate, uuid } from '../input/fields.js';
import { vaccineLabelFields } from './vaccine.js';

/**
 * Deterministic, so that two devices marking one dose write one record. It includes `state`, so that a postponement
 * or an undated mark from a stale device cannot overwrite the date that another device has saved.
 */
export const getVaccineRecordId = (babyId, vaccineId, state) => `${babyId}:${vaccineId}:${state}`;

export const findGivenRecord = (vaccineRecords, babyId, vaccineId) =>
  vaccineRecords[getVaccineRecordId(babyId, vaccineId, 'given')] ??
  vaccineRecords[getVaccineRecordId(babyId, vaccineId, 'given_undated')];

export const VACCINE_COLLECTIONS = {
  // A dose without a record is due. The labels are copied from the schedule, because editors can withdraw an item.
  vaccineRecords: {
    id: z.string().regex(/^[\da-f-]{36}:[\da-f-]{36}:(?:given|given_undated|postponed)$/),
    fields: z.strictObject({
      babyId: uuid,
      vaccineId: uuid,
      state: z.enum(['given', 'given_undated', 'postponed']),
      date: calendarDate.nullable(),
      ...vaccineLabelFields,
    }),
    parent: { collection: 'babies', field: 'babyId' },
    max: 1000,
  },
};
