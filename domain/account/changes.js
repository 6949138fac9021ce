// A change says what to set, never what to toggle. Only `put` makes a record, so an edit from a phone that has not
// yet heard of a deletion finds nothing and revives nothing.

/** Creates the record, or replaces it whole. */
export const putRecord = (collection, id, fields) => ({ op: 'put', collection, id, fields });

/** Sets some fields of the record, if it still exists. */
export const patchRecord = (collection, id, fields) => ({ op: 'patch', collection, id, fields });

/** Deletes the record and its children. */
export const removeRecord = (collection, id) => ({ op: 'remove', collection, id });

export const patchProfile = (fields) => ({ op: 'patch', collection: 'profile', fields });
