import * as z from 'zod';
import { uuid } from '../input/fields.js';
import { COLLECTIONS } from './collections.js';
import { profileFields } from './profile.js';

export const MAX_CHANGES_PER_WRITE = 250;

const someOf = (fields) => fields.partial().refine((values) => Object.keys(values).length > 0, 'required');

const change = (op, collection, shape) => z.object({ op: z.literal(op), collection: z.literal(collection), ...shape });

const changeSchema = z.discriminatedUnion('collection', [
  change('patch', 'profile', { fields: someOf(profileFields) }),
  ...Object.entries(COLLECTIONS).map(([name, { id, fields }]) =>
    z.discriminatedUnion('op', [
      change('put', name, { id, fields }),
      change('patch', name, { id, fields: someOf(fields) }),
      change('remove', name, { id }),
    ]),
  ),
]);

export const changesSchema = z.object({ changes: z.array(changeSchema).min(1).max(MAX_CHANGES_PER_WRITE) });

/** `ageMs` is the time that the write spent in the outbox of the phone `installId`. */
export const changesRequestSchema = changesSchema.extend({
  ageMs: z.int().min(0).default(0),
  installId: uuid.nullable().default(null),
});
