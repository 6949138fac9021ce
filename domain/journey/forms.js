import * as z from 'zod';
import { orEmpty, typedDate } from '../input/fields.js';
import { daysBetween } from '../time/calendar.js';
import { babyDetails, MAX_BABIES } from './collections.js';
import { FIRST_YEAR_DAYS, MAX_OVERDUE_DAYS, TERM_DAYS } from './stage.js';

// Births outside weeks 20 to 45 are typing slips.
const MOST_DAYS_EARLY = 140;
const MOST_DAYS_LATE = 35;

// Both forms take the date that is `stored`, if any. It was right when she entered it, so it passes however old it is.

export const pregnancyForm = (today, stored) =>
  z.object({
    dueDate: typedDate
      .refine((date) => daysBetween(today, date) <= TERM_DAYS, 'due_too_far')
      .refine((date) => date === stored || daysBetween(date, today) <= MAX_OVERDUE_DAYS, 'due_passed'),
  });

function datesAgree({ birthDate, dueDate }) {
  const daysEarly = dueDate ? daysBetween(birthDate, dueDate) : 0;
  return daysEarly <= MOST_DAYS_EARLY && daysEarly >= -MOST_DAYS_LATE;
}

export const birthForm = (today, stored) =>
  z
    .object({
      birthDate: typedDate
        .refine((date) => date <= today, 'birth_in_future')
        .refine((date) => date === stored || daysBetween(date, today) <= FIRST_YEAR_DAYS, 'birth_too_old'),
      dueDate: orEmpty(typedDate),
      babies: z.array(babyDetails).min(1).max(MAX_BABIES),
    })
    .refine(datesAgree, { message: 'dates_too_far_apart', path: ['dueDate'] });
