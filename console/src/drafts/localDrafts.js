import { getSession } from '../auth/session.js';

// Unsaved edits are kept in localStorage, so that they survive navigation, a closed tab and an expired session.
// A local draft is `{ route, kind, base, data, updatedAt }`, where `base` is what `data` was edited from.
// Its key is `<prefix><route>#<form id>`, so a route has one draft for each form that edited it.

const getKeyPrefix = () => `botam.console.draft.${getSession()?.id}.`;

// `crypto.randomUUID` is undefined on plain HTTP, which `npm run dev -- --lan` uses.
const createFormId = () => crypto.getRandomValues(new Uint32Array(2)).join('-');

const hasSameData = (first, second) => JSON.stringify(first?.data) === JSON.stringify(second?.data);

/** Returns the drafts whose key passes `isMatch`, oldest first, each with its `key`. */
const readDrafts = (isMatch) =>
  Object.keys(localStorage)
    .filter(isMatch)
    .map((key) => ({ updatedAt: 0, ...JSON.parse(localStorage.getItem(key)), key }))
    .sort((first, second) => first.updatedAt - second.updatedAt);

/** Returns all local drafts of the editor who is signed in. */
export function listLocalDrafts() {
  const prefix = getKeyPrefix();
  return readDrafts((key) => key.startsWith(prefix));
}

function listRouteDrafts(route) {
  const routeKey = getKeyPrefix() + route;
  return readDrafts((key) => key.split('#')[0] === routeKey);
}

export const hasLocalDraft = (route) => listRouteDrafts(route).length > 0;

export function removeLocalDrafts(route) {
  for (const { key } of listRouteDrafts(route)) localStorage.removeItem(key);
}

/** Makes the draft at `key` the one that this tab restores for its route. sessionStorage is private to a tab. */
export const selectLocalDraft = (key) => sessionStorage.setItem(key.split('#')[0], key);

/**
 * Returns the backup of one form at `route`, which writes to a key of its own. `restored` is the draft to fill the
 * form from: the one that this tab selected or wrote last, else the newest, else undefined.
 */
export function createDraftBackup(route) {
  const routeKey = getKeyPrefix() + route;
  const key = `${routeKey}#${createFormId()}`;
  const drafts = listRouteDrafts(route);
  const restored = drafts.find((draft) => draft.key === sessionStorage.getItem(routeKey)) ?? drafts.at(-1);
  let currentDraft = restored;

  function store() {
    localStorage.setItem(key, JSON.stringify(currentDraft));
    selectLocalDraft(key);
  }

  function handleStorageChange() {
    if (currentDraft && localStorage.getItem(key) === null) store();
  }

  return {
    restored,

    /**
     * Moves `restored` to this backup's key. If a form in another tab still holds that draft, it gets a `storage`
     * event and stores its own copy again. Returns a function that stops listening for the event.
     */
    activate() {
      if (restored) store();
      for (const copy of drafts.filter((draft) => hasSameData(draft, restored))) localStorage.removeItem(copy.key);

      window.addEventListener('storage', handleStorageChange);
      return () => window.removeEventListener('storage', handleStorageChange);
    },

    write(draft) {
      const updatedAt = hasSameData(draft, currentDraft) ? currentDraft.updatedAt : Date.now();
      currentDraft = { ...draft, route, updatedAt };
      store();
    },

    remove() {
      currentDraft = undefined;
      localStorage.removeItem(key);
    },
  };
}
