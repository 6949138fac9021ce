import * as z from 'zod';
import { ALLERGENS } from '../content/schemas.js';
import { bilingualText, requiredText, timestamp, uuid } from '../input/fields.js';

/** An entry is a checklist or a checklist item. */
export const ENTRY_MAX_LENGTHS = { checklists: 80, checklistItems: 200 };

/**
 * The fields that a checklist and its items share:
 *
 * - `text`: the title of a checklist or the label of an item;
 * - `translations`: the template's text in both languages, or null for text that the user typed;
 * - `deletedBy`: the install id of the phone that soft-deleted the record, or null. See deletion.js.
 */
const createEntrySchema = (maxLength) =>
  z.strictObject({
    text: requiredText(maxLength),
    translations: bilingualText(maxLength).nullable(),
    deletedBy: uuid.nullable(),
  });

export const GUIDE_COLLECTIONS = {
  checklists: {
    id: uuid,
    fields: createEntrySchema(ENTRY_MAX_LENGTHS.checklists).extend({
      templateId: uuid.nullable(),
      createdAt: timestamp,
    }),
    max: 100,
  },
  checklistItems: {
    id: uuid,
    fields: createEntrySchema(ENTRY_MAX_LENGTHS.checklistItems).extend({
      checklistId: uuid,
      done: z.boolean(),
      sortIndex: z.int32().min(0),
    }),
    parent: { collection: 'checklists', field: 'checklistId' },
    max: 2000,
  },
  // The record id is the id of the name in the library.
  favouriteNames: {
    id: uuid,
    fields: z.strictObject({ createdAt: timestamp }),
    max: 1000,
  },
  excludedAllergens: {
    id: z.enum(ALLERGENS),
    fields: z.strictObject({ createdAt: timestamp }),
    max: ALLERGENS.length,
  },
};

export const ENTRY_FORM_SCHEMAS = {
  checklists: GUIDE_COLLECTIONS.checklists.fields.pick({ text: true }),
  checklistItems: GUIDE_COLLECTIONS.checklistItems.fields.pick({ text: true }),
};
