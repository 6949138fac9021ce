/**
 * An in-memory AsyncStorage with Android's two limits: a value over `maxValueBytes` can be written but not read, and
 * a write that takes the total over `maxTotalBytes` fails. `values` is the backing Map, and `limits` is mutable.
 */
export function createMemoryStorage(initialValues = {}, { maxValueBytes = 2e6, maxTotalBytes = 6e6 } = {}) {
  const values = new Map(Object.entries(initialValues));
  const limits = { maxValueBytes, maxTotalBytes };

  const countBytes = (map = values) => [...map.values()].reduce((total, value) => total + Buffer.byteLength(value), 0);

  async function getItem(key) {
    const value = values.get(key) ?? null;
    if (value && Buffer.byteLength(value) > limits.maxValueBytes)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  async function multiSet(pairs) {
    if (countBytes(new Map([...values, ...pairs])) > limits.maxTotalBytes) throw new Error('database or disk is full');
    for (const [key, value] of pairs) values.set(key, value);
  }

  async function multiRemove(keys) {
    for (const key of keys) values.delete(key);
  }

  return {
    values,
    limits,
    countBytes,
    getItem,
    multiSet,
    multiRemove,
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => [...values.keys()],
  };
}
