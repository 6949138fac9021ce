import { CONSENT_VERSION, guestImportChanges, hasRecords, patchProfile } from '@botam/domain';
import { createStore } from 'zustand/vanilla';
import { deleteSession, postCodeRequest, postSession } from '../api/auth.js';
import { deleteMe } from '../api/me.js';
import { SIGNED_OUT } from '../store/device.js';
import { readSnapshot } from '../store/records.js';
import { areaOf, GUEST, openAccount } from './account.js';

/**
 * Returns a store of the open `account`, with the methods that change it. None of them is queued. `switchCount`
 * increases when a sign-in replaces another user's account.
 */
export async function openSession(parts) {
  const { services, storage, device, http, reportFault } = parts;
  const guestArea = areaOf(storage, GUEST);

  const first = await openAccount(device.getState().session?.userId ?? GUEST, { language: services.language }, parts);
  const store = createStore(() => ({ account: first, switchCount: 0 }));
  const current = () => store.getState().account;

  function looks() {
    const { language, theme } = current().records.getState().profile;
    return { language, theme };
  }

  async function guestChangesFor(account) {
    const guest = await readSnapshot(guestArea);
    return guest ? guestImportChanges(guest, account.records.getState()) : [];
  }

  /** Returns true, and adds no records, when the user must confirm first because `snapshot` has its own. */
  async function importGuestData(guest, account, snapshot) {
    const guestChanges = await guestChangesFor(account);
    const needsConfirmation = hasRecords(snapshot) && guestChanges.some(({ op }) => op === 'put');
    const { language } = guest.records.getState().profile;
    const languageChanges = snapshot.profile.language === language ? [] : [patchProfile({ language })];

    await account.records.change([...languageChanges, ...(needsConfirmation ? [] : guestChanges)]);
    await account.drafts.save({ ...guest.drafts.getState(), ...account.drafts.getState() });
    return needsConfirmation;
  }

  async function signIn(contact, code) {
    const previous = current();
    const { language } = looks();
    const { token, me } = await postSession(http, { ...contact, code, language, consentVersion: CONSENT_VERSION });

    const account = me.profile.id === previous.id ? previous : await openAccount(me.profile.id, {}, parts);
    await account.records.adopt(me);
    // Another user can sign in after a session has expired, with no sign-out in between.
    const isUserSwitch = account !== previous && !previous.isGuest;

    // In this order, so that the guest's data is on disk in one place or the other wherever the app is killed.
    const askAboutGuestData = previous.isGuest && (await importGuestData(previous, account, me));
    const awaitedDueDate = isUserSwitch ? null : device.getState().awaitedDueDate;
    await device.save({ session: { userId: account.id, token }, askAboutGuestData, awaitedDueDate });
    store.setState(({ switchCount }) => ({ account, switchCount: isUserSwitch ? switchCount + 1 : switchCount }));

    if (isUserSwitch) services.push.dismissAll().catch(reportFault);
    if (account !== previous) await (previous.isGuest && !askAboutGuestData ? previous.erase() : previous.putAside());
    return account;
  }

  async function settleGuestData(add) {
    if (add) {
      await current().records.change(await guestChangesFor(current()));
      await guestArea.erase();
    }
    await device.save({ askAboutGuestData: false });
  }

  async function revokeLeftSessions() {
    for (const token of device.getState().tokensToRevoke) {
      await deleteSession(http, token).catch((error) => {
        if (error.code !== 'signed_out') throw error;
      });
      await device.save({ tokensToRevoke: device.getState().tokensToRevoke.filter((other) => other !== token) });
    }
  }

  async function signOut() {
    const account = current();
    const guest = await openAccount(GUEST, looks(), parts);
    const tokensToRevoke = [...device.getState().tokensToRevoke, account.getToken()].filter(Boolean);

    await account.erase();
    await guest.records.change([patchProfile(looks())]);
    await device.save({ ...SIGNED_OUT, tokensToRevoke });
    store.setState({ account: guest });
    services.push.dismissAll().catch(reportFault);
  }

  return Object.assign(store, {
    requestCode: (contact) => postCodeRequest(http, { ...contact, language: looks().language }),
    signIn,
    settleGuestData,
    signOut,
    revokeLeftSessions,
    deleteAccount: (options) => deleteMe(current().http, options).then(signOut),
  });
}
