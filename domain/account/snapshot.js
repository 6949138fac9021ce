import { COLLECTIONS } from './collections.js';
import { DEFAULT_PROFILE } from './profile.js';

/** All that is hers: `{ revision, profile, babies: { [id]: { id, … } }, … }`, with a key for each collection. */
export const emptySnapshot = (profile) => ({
  revision: 0,
  profile: { ...DEFAULT_PROFILE, ...profile },
  ...Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, {}])),
});

/** What the server will hold once it has applied `changes`. Untouched collections keep their identity. */
export function applyChanges(snapshot, changes) {
  const next = { ...snapshot };
  const writable = (name) => (next[name] === snapshot[name] ? (next[name] = { ...next[name] }) : next[name]);

  function remove(collection, id) {
    delete writable(collection)[id];
    for (const [name, { parent }] of Object.entries(COLLECTIONS)) {
      if (parent?.collection !== collection) continue;
      for (const child of Object.values(next[name])) if (child[parent.field] === id) remove(name, child.id);
    }
  }

  function hasParent(collection, fields) {
    const { parent } = COLLECTIONS[collection];
    return !parent || fields[parent.field] in next[parent.collection];
  }

  for (const { op, collection, id, fields } of changes) {
    if (collection === 'profile') Object.assign(writable('profile'), fields);
    else if (op === 'remove') remove(collection, id);
    else if (op === 'put' ? hasParent(collection, fields) : id in next[collection]) {
      writable(collection)[id] = { ...next[collection][id], id, ...fields };
    }
  }
  return next;
}

/** The collections that `changes` may make larger, whose limits are therefore to be checked. */
export const growingCollections = (changes) => [
  ...new Set(changes.filter(({ op }) => op === 'put').map(({ collection }) => collection)),
];
