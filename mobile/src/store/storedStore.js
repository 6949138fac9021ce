import { createStore } from 'zustand/vanilla';

/** A zustand store that starts from what is on disk. `save` changes it at once, and settles when it is stored. */
export async function openStoredStore(area, key, schema, initial) {
  const stored = await area.read(key, schema);
  const store = createStore(() => ({ ...initial, ...stored }));

  return Object.assign(store, {
    save(changes) {
      store.setState(changes);
      return area.write(key, store.getState());
    },
  });
}
