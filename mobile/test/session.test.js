import { patchProfile, setActionDone } from '@botam/domain';
import { createStageChanges } from '../../dev/stageChanges.js';
import { createTestDevice, inDays, startCore, TODAY, USER_EMAIL } from './support/testDevice.js';
import { waitUntil } from './support/waitUntil.js';

const OTHER_EMAIL = 'other@botam.test';
const PREGNANT = { dueDate: inDays(50) };

const getAccount = (core) => core.session.getState().account;
const getRecords = (core) => getAccount(core).records.getState();
const listDueDates = ({ pregnancies }) => Object.values(pregnancies).map(({ dueDate }) => dueDate);
const dumpStorage = (device) => [...device.services.storage.values].flat().join('\n');
const signIn = (core, email) => core.session.signIn({ email }, '123456');

function checkAction(core, week) {
  const [pregnancyId] = Object.keys(getRecords(core).pregnancies);
  return getAccount(core).records.change([setActionDone(pregnancyId, week, true, TODAY)]);
}

describe('signing in as a guest', () => {
  test("moves the guest's records into a new account", async () => {
    const device = createTestDevice({ guest: PREGNANT });
    const account = device.accounts.createAccount(USER_EMAIL);

    await signIn(await startCore(device), USER_EMAIL);

    await waitUntil(() => expect(listDueDates(account.snapshot)).toEqual([PREGNANT.dueDate]));
  });

  test("moves the guest's drafts into the account", async () => {
    const core = await startCore(createTestDevice({ guest: PREGNANT }));
    await getAccount(core).drafts.save({ calculator: { monthlyIncome: '400 000' } });

    await signIn(core, USER_EMAIL);

    expect(getAccount(core).drafts.getState()).toEqual({ calculator: { monthlyIncome: '400 000' } });
  });

  test('keeps the stage of an account that has one', async () => {
    const device = createTestDevice({ guest: PREGNANT });
    device.accounts.createAccount(USER_EMAIL, createStageChanges({ dueDate: inDays(10) }, device.clock.now()));
    const core = await startCore(device);

    await signIn(core, USER_EMAIL);

    expect(listDueDates(getRecords(core))).toEqual([inDays(10)]);
  });
});

describe('an expired token', () => {
  async function startWithExpiredToken() {
    const device = createTestDevice({ user: PREGNANT, online: false });
    const core = await startCore(device);
    for (const week of ['preg-31', 'preg-32', 'preg-33']) await checkAction(core, week);
    device.accounts.expireTokens();
    device.setOnline(true);
    await waitUntil(() => expect(core.device.getState().session.token).toBeNull());
    return { device, core };
  }

  test('leaves the cached records readable', async () => {
    const { core } = await startWithExpiredToken();

    expect(Object.keys(getRecords(core).ticks)).toHaveLength(3);
  });

  test('keeps queued writes, which apply once after the next sign-in', async () => {
    const { device, core } = await startWithExpiredToken();

    await signIn(core, USER_EMAIL);

    await waitUntil(() => expect(getAccount(core).outbox.getState().entries).toEqual([]));
    expect(device.account.snapshot.revision).toBe(3);
  });

  test('does not overwrite the language of the next account', async () => {
    const { device, core } = await startWithExpiredToken();
    device.accounts.createAccount(OTHER_EMAIL, [], { language: 'kk' });

    await signIn(core, OTHER_EMAIL);

    expect(getRecords(core).profile.language).toBe('kk');
  });

  test('does not pass the due date of the week-30 reminder to the next account', async () => {
    const { core } = await startWithExpiredToken();
    await core.device.save({ awaitedDueDate: inDays(120) });

    await signIn(core, OTHER_EMAIL);

    expect(core.device.getState().awaitedDueDate).toBeNull();
  });

  test('leaves no delivered notification for the next account', async () => {
    const { device, core } = await startWithExpiredToken();
    const dismissAll = jest.spyOn(device.services.push, 'dismissAll');

    await signIn(core, OTHER_EMAIL);

    expect(dismissAll).toHaveBeenCalled();
  });

  test('never sends queued writes with the token of another account', async () => {
    const { device, core } = await startWithExpiredToken();

    await signIn(core, OTHER_EMAIL);
    await core.sync();

    const usedTokens = device.server.getRequests('POST /me/changes').map(({ token }) => token);
    expect(usedTokens).not.toContain(getAccount(core).getToken());
  });
});

test('a 500 does not end the session', async () => {
  const device = createTestDevice({ user: PREGNANT });
  const core = await startCore(device);
  await core.sync();
  device.server.failNext('GET /me', 500);

  expect(await core.sync()).toBe(false);
  expect(getAccount(core).getToken()).toEqual(expect.any(String));
});

describe('signing out', () => {
  test("erases the account's records, drafts and outbox from storage", async () => {
    const device = createTestDevice({ user: PREGNANT, online: false });
    const core = await startCore(device);
    await getAccount(core).records.change([patchProfile({ displayName: 'Айгерим' })]);
    await getAccount(core).drafts.save({ question: { title: 'Айгерим' } });

    await core.session.signOut();

    expect(dumpStorage(device)).not.toMatch(new RegExp(`Айгерим|${PREGNANT.dueDate}|${USER_EMAIL}`));
  });

  test('offline revokes the session once the network returns', async () => {
    const device = createTestDevice({ user: PREGNANT, online: false });
    const core = await startCore(device);
    const token = getAccount(core).getToken();
    await core.session.signOut();

    device.setOnline(true);

    await waitUntil(() => expect(device.server.getRequests('DELETE /auth/session')[0]).toMatchObject({ token }));
  });

  test('discards a response that arrives after another account signed in', async () => {
    const device = createTestDevice({ user: PREGNANT });
    const core = await startCore(device);
    await core.sync();
    const releaseResponse = device.server.delayNext('GET /me');
    const latePull = getAccount(core).records.pull();
    await core.session.signOut();
    await signIn(core, OTHER_EMAIL);

    releaseResponse();
    await Promise.allSettled([latePull]);

    expect(listDueDates(getRecords(core))).toEqual([]);
    expect(dumpStorage(device)).not.toContain(USER_EMAIL);
  });
});
