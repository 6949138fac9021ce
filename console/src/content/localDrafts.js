import { listDifferences } from '@botam/domain';
import { getSession } from '../auth/session.js';

// Unsaved edits are kept in localStorage, so that they survive navigation, a closed tab and an expired session.
// A local draft is `{ route, kind, base, data }`, where `base` is the stored item that `data` was edited from.

/** Returns the local drafts of the editor who is signed in now. */
export function openLocalDrafts() {
  const prefix = `botam.console.draft.${getSession()?.id}.`;
  const readKey = (key) => JSON.parse(localStorage.getItem(key));
  const remove = (route) => localStorage.removeItem(prefix + route);

  return {
    remove,
    find: (route) => readKey(prefix + route),
    list: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map(readKey),

    /** Stores `draft`, or removes it when its `data` equals its `base`. */
    update(draft) {
      if (listDifferences(draft.kind, draft.base.data, draft.data).length === 0) remove(draft.route);
      else localStorage.setItem(prefix + draft.route, JSON.stringify(draft));
    },
  };
}
