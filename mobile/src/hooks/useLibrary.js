import { useStore } from 'zustand';
import { useCore } from '../context/CoreContext.js';

/** All that is published of a kind, from the phone. Empty until the first sync. */
export const useLibrary = (kind) => useStore(useCore().library.shelves, (shelves) => shelves[kind]);

export const useLibrarySyncing = () => useStore(useCore().library.status, ({ syncing }) => syncing);
