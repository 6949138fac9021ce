import * as z from 'zod';
import { orEmpty, typedDate } from '../input/fields.js';
import { addMonths } from '../time/calendar.js';

const MAX_POSTPONEMENT_MONTHS = 18;

/** Returns the `{ min, max }` dates to which the visit with `doses` can be postponed. */
export function getPostponementRange(doses, today) {
  const [earliestDate = today] = doses.flatMap((dose) => dose.earliestDate ?? []).sort();
  const min = earliestDate > today ? earliestDate : today;
  return { min, max: addMonths(min, MAX_POSTPONEMENT_MONTHS) };
}

/** Returns the schema of the mark form. Only the date field of the chosen `state` is validated and returned. */
export function createDoseMarkSchema({ doses, birthDate, today }) {
  const { min, max } = getPostponementRange(doses, today);
  const selection = z.object({
    doseIds: z.array(z.string()).refine((ids) => doses.some(({ id }) => ids.includes(id)), 'no_dose_selected'),
    babyIds: z.array(z.string()).min(1, 'no_baby_selected'),
  });

  return z.discriminatedUnion('state', [
    selection.extend({
      state: z.literal('given'),
      givenOn: typedDate
        .refine((date) => date <= today, 'given_in_future')
        .refine((date) => date >= birthDate, 'given_before_birth'),
    }),
    selection.extend({
      state: z.literal('postponed'),
      postponedTo: orEmpty(
        typedDate
          .refine((date) => date >= today, 'postponed_to_past')
          .refine((date) => date >= min, 'postponed_too_early')
          .refine((date) => date <= max, 'postponed_too_far'),
      ),
    }),
    selection.extend({ state: z.literal('due') }),
  ]);
}
