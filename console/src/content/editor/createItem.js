/** Returns an item that is not stored yet. */
export const createItem = (data) => ({ id: null, version: 0, status: 'draft', data });
