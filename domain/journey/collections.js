import * as z from 'zod';
import { calendarDate, optionalText, timestamp, uuid } from '../input/fields.js';

const SEXES = ['unset', 'f', 'm'];
export const MAX_BABIES = 5;
const BABY_NAME_MAX = 40;

export const babyDetails = z.strictObject({ name: optionalText(BABY_NAME_MAX), sex: z.enum(SEXES) });

/** Derived from the pregnancy, so that a birth entered on two phones makes one baby and not twins. */
export const babyId = (pregnancyId, position) => `${pregnancyId.slice(0, -2)}b${position}`;

/** Per pregnancy, so that a later one starts with nothing ticked. */
export const tickId = (pregnancyId, week) => `${pregnancyId}:${week}`;

const ofPregnancy = { collection: 'pregnancies', field: 'pregnancyId' };

export const JOURNEY_COLLECTIONS = {
  pregnancies: {
    id: uuid,
    fields: z.strictObject({
      dueDate: calendarDate.nullable(),
      status: z.enum(['active', 'born', 'ended']),
      createdAt: timestamp,
    }),
    max: 50,
  },
  babies: {
    id: uuid,
    fields: babyDetails.extend({ pregnancyId: uuid, birthDate: calendarDate, hidden: z.boolean() }),
    parent: ofPregnancy,
    max: 100,
  },
  ticks: {
    id: z.string().regex(/^[\da-f-]{36}:(?:preg|baby)-\d\d?$/),
    fields: z.strictObject({ pregnancyId: uuid, doneOn: calendarDate }),
    parent: ofPregnancy,
    max: 1000,
  },
};
