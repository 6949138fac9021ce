import { calendarDate } from '@botam/domain';
import * as z from 'zod';
import { openStoredStore } from './storedStore.js';

const deviceSchema = z.object({
  installId: z.string(),
  onboarded: z.boolean(),
  // The token is null once the server has refused it. The account stays open, for reading and for its outbox.
  session: z.object({ userId: z.string(), token: z.string().nullable() }).nullable(),
  // Sessions that she left while offline, which the server has yet to hear of.
  tokensToRevoke: z.array(z.string()),
  askAboutGuestData: z.boolean(),
  // Of a mother who came before week 30 and wants to be called back. It never leaves the phone.
  awaitedDueDate: calendarDate.nullable(),
});

export const SIGNED_OUT = { onboarded: false, session: null, askAboutGuestData: false, awaitedDueDate: null };

/** What belongs to this phone rather than to an account. */
export const openDevice = (storage, newId) =>
  openStoredStore(storage.area('device'), 'state', deviceSchema, {
    ...SIGNED_OUT,
    installId: newId(),
    tokensToRevoke: [],
  });
