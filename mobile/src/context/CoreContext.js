import { createContext, use } from 'react';

export const CoreContext = createContext(null);

/** The open core: see services/core.js. */
export const useCore = () => use(CoreContext);

/** What the entry point handed in: see services/interfaces.js. */
export const useServices = () => useCore().services;
