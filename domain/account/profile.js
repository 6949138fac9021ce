import * as z from 'zod';
import { LANGUAGES, requiredText } from '../input/fields.js';
import { districtId } from '../places/districts.js';

export const THEMES = ['system', 'light', 'dark'];

export const DISPLAY_NAME_MAX = 30;

// Other mothers see this name, so it must not be her phone number or email address.
const displayNameField = requiredText(DISPLAY_NAME_MAX)
  .min(2)
  .refine((name) => !/@|(?:\d[\s()-]*){7}/.test(name), 'name_is_contact');

/** What she may change. The server adds `id`, `phone`, `email`, `role`, `banned` and `banReason`. */
export const profileFields = z.strictObject({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEMES),
  districtId: districtId.nullable(),
  displayName: displayNameField,
  notifyWeek: z.boolean(),
  notifyVaccines: z.boolean(),
  notifyPayments: z.boolean(),
  notifyClub: z.boolean(),
  clubRulesAccepted: z.literal(true),
});

export const DEFAULT_PROFILE = {
  language: 'ru',
  theme: 'system',
  districtId: null,
  displayName: null,
  notifyWeek: true,
  notifyVaccines: true,
  notifyPayments: true,
  notifyClub: true,
  clubRulesAccepted: false,
};
