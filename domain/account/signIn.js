import * as z from 'zod';
import { LANGUAGES, requiredText, typed } from '../input/fields.js';
import { normalizePhone } from '../input/phone.js';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const RESEND_SECONDS = 30;

/** The edition of the terms and the privacy policy. Raise it when either changes. */
export const CONSENT_VERSION = 2;

export const ROLES = ['mother', 'moderator', 'editor'];

export const phoneField = typed(normalizePhone, 'phone_unreadable');

export const emailField = requiredText(254).toLowerCase().pipe(z.email('email_unreadable'));

const codeField = typed((text) => {
  const digits = text.replace(/[\s-]/g, '');
  return /^\d+$/.test(digits) && digits.length === CODE_LENGTH ? digits : null;
}, 'invalid');

const withOneContact = (shape) =>
  z
    .object({
      phone: phoneField.optional(),
      email: emailField.optional(),
      language: z.enum(LANGUAGES).default('ru'),
      ...shape,
    })
    .refine(({ phone, email }) => Boolean(phone) !== Boolean(email), { message: 'required', path: ['contact'] });

export const codeRequestSchema = withOneContact({});

export const sessionRequestSchema = withOneContact({
  code: codeField,
  consentVersion: z.int().min(1).max(1000).default(CONSENT_VERSION),
});
