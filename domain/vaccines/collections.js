import * as z from 'zod';
import { calendarDate, uuid } from '../input/fields.js';
import { vaccineLabelFields } from './vaccine.js';

/**
 * Deterministic, so that two devices marking one dose write one record. It includes `state`, so that a postponement
 * queued offline cannot overwrite the given record that another device has saved since.
 */
export const getVaccineRecordId = (babyId, vaccineId, state) => `${babyId}:${vaccineId}:${state}`;

export const VACCINE_COLLECTIONS = {
  // A dose without a record is due. The labels are copied from the schedule, because editors can withdraw an item.
  vaccineRecords: {
    id: z.string().regex(/^[\da-f-]{36}:[\da-f-]{36}:(?:given|postponed)$/),
    fields: z.strictObject({
      babyId: uuid,
      vaccineId: uuid,
      state: z.enum(['given', 'postponed']),
      date: calendarDate.nullable(),
      ...vaccineLabelFields,
    }),
    parent: { collection: 'babies', field: 'babyId' },
    max: 1000,
  },
};
