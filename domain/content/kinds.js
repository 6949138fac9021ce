import { weekKey } from '../journey/weeks.js';
import { ruleSetSchema } from '../payments/ruleSet.js';
import { vaccineSchema } from '../vaccines/vaccine.js';
import { articleSchema, cardSchema, checklistTemplateSchema, nameSchema, recipeSchema } from './schemas.js';

/**
 * What editors publish. A kind's name is also its directory in `content/` and its path in the API.
 *
 * - `keyOf(data)` returns the value that is unique within the kind, computed from `keyFields`.
 * - `hasFixedKey`: the `keyFields` cannot change after the first publication, because other data refers to them.
 * - `isImmutable`: nothing can change after the first publication.
 */
export const CONTENT_KINDS = {
  cards: {
    schema: cardSchema,
    keyOf: ({ stage, index }) => weekKey(stage, index),
    keyFields: ['stage', 'index'],
    hasFixedKey: true,
  },
  recipes: { schema: recipeSchema },
  articles: { schema: articleSchema },
  names: { schema: nameSchema, keyOf: ({ name }) => name.kk, keyFields: ['name.kk'] },
  'checklist-templates': { schema: checklistTemplateSchema },
  'rule-sets': { schema: ruleSetSchema, keyOf: ({ version }) => version, keyFields: ['version'], isImmutable: true },
  vaccines: { schema: vaccineSchema, keyOf: ({ code }) => code, keyFields: ['code'], hasFixedKey: true },
};

/** `changed` is a published item with a later, unpublished version. */
export const CONTENT_STATUSES = ['draft', 'changed', 'published', 'withdrawn'];

/** The largest page of a console list, and so the most items that one request publishes. */
export const MAX_CONTENT_PAGE_SIZE = 500;

/** Returns the key of a draft, or null when the kind has no key or a key field is not valid yet. */
export function getDraftKey(kind, draft) {
  const { schema, keyOf, keyFields } = CONTENT_KINDS[kind];
  if (!keyOf) return null;

  const issues = schema.safeParse(draft).error?.issues ?? [];
  return issues.some(({ path }) => keyFields.includes(path.join('.'))) ? null : keyOf(draft);
}

/** Whether the value at the path `field` can no longer change in an item with `status`. */
export function isFieldLocked(kind, status, field) {
  const { isImmutable = false, hasFixedKey = false, keyFields } = CONTENT_KINDS[kind];
  if (status === 'draft') return false;
  return isImmutable || (hasFixedKey && keyFields.includes(field));
}

/** Returns the length limit of the bilingual text at `path`, such as 'title' or 'items.3', or Infinity for none. */
export function getMaxTextLength(kind, path) {
  const fieldSchema = CONTENT_KINDS[kind].schema.shape[path.split('.')[0]];
  if (!fieldSchema) return Infinity;
  return (fieldSchema.element ?? fieldSchema).shape.ru.maxLength;
}
