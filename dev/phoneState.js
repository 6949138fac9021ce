import { randomUUID } from 'node:crypto';
import { seal } from '@botam/mobile/src/store/formats.js';

/** What the storage of a phone past onboarding holds: signed in if there is a `token`, else a guest's. */
export function storedOnPhone(snapshot, token) {
  const accountId = token ? snapshot.profile.id : 'guest';
  const device = {
    installId: randomUUID(),
    onboarded: true,
    session: token ? { userId: accountId, token } : null,
    tokensToRevoke: [],
    askAboutGuestData: false,
    awaitedDueDate: null,
  };
  return { 'botam:device:state': seal(device), [`botam:account:${accountId}:snapshot`]: seal(snapshot) };
}
