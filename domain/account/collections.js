import { GUIDE_COLLECTIONS } from '../guide/collections.js';
import { JOURNEY_COLLECTIONS } from '../journey/collections.js';
import { PAYMENT_COLLECTIONS } from '../payments/collections.js';
import { VACCINE_COLLECTIONS } from '../vaccines/collections.js';

/**
 * Her private records, parents before children. A collection has:
 *
 * - `id` and `fields`: the schemas of a record's key and of its values;
 * - `max`: how many records one account may hold;
 * - `parent`, optionally: the record that it lives and dies with, as `{ collection, field }`.
 *
 * On the server each is a table of the same name in snake case, keyed by `(user_id, id)`, with a column per field.
 */
export const COLLECTIONS = {
  ...JOURNEY_COLLECTIONS,
  ...VACCINE_COLLECTIONS,
  ...GUIDE_COLLECTIONS,
  ...PAYMENT_COLLECTIONS,
};
