import { mapValues } from '../mapValues.js';
import { DRAFT_SCHEMAS } from './drafts.js';

// A list is compared as one value, because its rows have no identity.
const isGroup = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);

const isEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

function compareValues(before, after, path) {
  if (isGroup(after)) return Object.keys(after).flatMap((key) => compareValues(before[key], after[key], [...path, key]));
  return isEqual(before, after) ? [] : [{ field: path.join('.'), before, after }];
}

/** Lists the editable values that differ, as `{ field: 'title.kk', before, after }`. `signOff` is not compared. */
export const listDifferences = (kind, before, after) =>
  compareValues(DRAFT_SCHEMAS[kind].parse(before), DRAFT_SCHEMAS[kind].parse(after), []);

function mergeValues(base, local, remote) {
  if (isGroup(base)) return mapValues(base, (value, key) => mergeValues(value, local[key], remote[key]));
  return isEqual(base, local) ? remote : local;
}

/** A three-way merge: each value that `local` changed from `base` is kept, and every other comes from `remote`. */
export function mergeDrafts(kind, { base, local, remote }) {
  const schema = DRAFT_SCHEMAS[kind];
  return mergeValues(schema.parse(base), schema.parse(local), schema.parse(remote));
}
