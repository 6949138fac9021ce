import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { patchRecord, saveBirth, stageOf } from '@botam/domain';
import { setMembership } from '../../dev/club.js';
import { TODAY } from '../../dev/standIns/testClock.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { getIds } from './support/club.js';

const system = await startTestSystem();
after(() => system.stop());

const DUE_DATE = '2027-02-05';
const createPregnantUser = () => system.person({ dueDate: DUE_DATE });
const listClubIds = async (user) => getIds(await user.must.get('/me/clubs'));
const getStage = async (user) => stageOf(await user.must.get('/me'), TODAY);

async function patchPregnancy(user, fields) {
  await user.change(patchRecord('pregnancies', (await getStage(user)).pregnancy.id, fields));
}

async function enterBirth(user, birthDate) {
  const babies = [{ name: '', sex: 'unset' }];
  await user.change(saveBirth(await getStage(user), { birthDate, dueDate: DUE_DATE, babies }));
}

test("joins a pregnant user to the due month's club", async () => {
  assert.deepEqual(await listClubIds(await createPregnantUser()), ['2027-02']);
});

test('moves the membership when the due date is corrected', async () => {
  const user = await createPregnantUser();
  await patchPregnancy(user, { dueDate: '2027-03-01' });
  assert.deepEqual(await listClubIds(user), ['2027-03']);
});

test("adds the birth month's club and keeps the due month's", async () => {
  const user = await createPregnantUser();
  await enterBirth(user, TODAY);
  assert.deepEqual(await listClubIds(user), ['2027-01', '2027-02']);
});

test('moves the membership when the birth date is corrected', async () => {
  const user = await createPregnantUser();
  await enterBirth(user, TODAY);
  await enterBirth(user, '2026-12-31');
  assert.deepEqual(await listClubIds(user), ['2026-12', '2027-02']);
});

test("does not rejoin the due month's club on a later stage change", async () => {
  const user = await createPregnantUser();
  await enterBirth(user, TODAY);
  await setMembership(user, '2027-02', false);
  await enterBirth(user, '2027-01-06');
  assert.deepEqual(await listClubIds(user), ['2027-01']);
});

test('leaves only the month club when the pregnancy ends', async () => {
  const user = await createPregnantUser();
  await setMembership(user, 'almaty-almaly');
  await patchPregnancy(user, { status: 'ended' });
  assert.deepEqual(await listClubIds(user), ['almaty-almaly']);
});

test('rejoins the month club when the ending is undone', async () => {
  const user = await createPregnantUser();
  await patchPregnancy(user, { status: 'ended' });
  await patchPregnancy(user, { status: 'active' });
  assert.deepEqual(await listClubIds(user), ['2027-02']);
});

test('leaves one district group and keeps the other', async () => {
  const user = await system.person();
  await setMembership(user, 'almaty-almaly');
  await setMembership(user, 'almaty-medeu');
  await setMembership(user, 'almaty-almaly', false);
  assert.deepEqual(await listClubIds(user), ['almaty-medeu']);
});

test("rejects joining another month's club with 403", async () => {
  const user = await createPregnantUser();
  assert.equal((await user.put('/me/clubs/2026-05', { joined: true })).status, 403);
});

test('rejects an unknown district with 400', async () => {
  const user = await system.person();
  assert.equal((await user.put('/me/clubs/atlantis', { joined: true })).status, 400);
});
