import { useStore } from 'zustand';
import { useCore } from '../context/CoreContext.js';

/** The open account, which may be the guest's: see services/account.js. */
export const useAccount = () => useStore(useCore().session, ({ account }) => account);

export const useDevice = (selector) => useStore(useCore().device, selector);

/** Whether the server has ended her session, so that she has to sign in again. */
export const useSessionExpired = () => useDevice(({ session }) => session?.token === null);

export const useOnline = () => useStore(useCore().connection, ({ online }) => online);

export const usePushPermission = () => useStore(useCore().reminders, ({ permission }) => permission);
