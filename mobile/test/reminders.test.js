import { randomUUID } from 'node:crypto';
import { DAY_MS, instantInAlmaty, patchProfile, patchRecord } from '@botam/domain';
import { createI18n } from '../src/i18n/createI18n.js';
import { createTestDevice, inDays, startCore, TODAY } from './support/testDevice.js';
import { waitUntil } from './support/waitUntil.js';

const NEWBORN = { birthDate: TODAY };
const VISIT_REMINDER_DATES = ['2027-03-06', '2027-04-06', '2027-05-06', '2028-01-06', '2028-07-06'];

/** Starts a synced core whose user has answered the permission prompt. */
async function startDevice(options) {
  const device = createTestDevice(options);
  const core = await startCore(device);
  await core.sync();
  await core.reminders.askPermission();

  const { push } = device.services;
  const getScheduled = () => push.tray.getState().scheduled;
  const listDates = (kind) =>
    getScheduled()
      .filter(({ id }) => id.startsWith(`${kind}:`))
      .map(({ id }) => id.slice(-10))
      .sort();
  return { device, core, push, records: core.session.getState().account.records, getScheduled, listDates };
}

const patchFirstRecord = (records, collection, fields) =>
  records.change([patchRecord(collection, Object.keys(records.getState()[collection])[0], fields)]);

describe('changes to the account', () => {
  test('saving the profile three times schedules nothing again', async () => {
    const { core, push, records, listDates } = await startDevice({ user: NEWBORN });
    const scheduleLocal = jest.spyOn(push, 'scheduleLocal');

    for (const name of ['Ай', 'Айлин', 'Айсұлу']) await patchFirstRecord(records, 'babies', { name, ...NEWBORN });
    await core.reminders.reconcile();

    expect(listDates('vaccine')).toEqual(VISIT_REMINDER_DATES);
    expect(scheduleLocal).not.toHaveBeenCalled();
  });

  test('a corrected birth date replaces the visit reminders', async () => {
    const { records, listDates } = await startDevice({ user: NEWBORN });

    await patchFirstRecord(records, 'babies', { birthDate: '2027-01-03' });

    const expectedDates = ['2027-03-02', '2027-04-02', '2027-05-02', '2028-01-02', '2028-07-02'];
    await waitUntil(() => expect(listDates('vaccine')).toEqual(expectedDates));
  });

  test('a corrected due date replaces the weekly reminders', async () => {
    const { records, listDates } = await startDevice({ user: { dueDate: inDays(50) } });

    await patchFirstRecord(records, 'pregnancies', { dueDate: inDays(2) });

    await waitUntil(() => expect(listDates('week')).toEqual([inDays(3), inDays(10)]));
  });

  test('a language change rewrites each reminder without duplicating it', async () => {
    const { records, getScheduled } = await startDevice({ user: NEWBORN });
    const { t } = createI18n('kk');
    const expectedBodies = getScheduled().map(({ id }) => t(`reminders.${id.split(':')[0]}.body`));

    await records.change([patchProfile({ language: 'kk' })]);

    await waitUntil(() => expect(getScheduled().map(({ body }) => body)).toEqual(expectedBodies));
  });

  test('a week-30 request schedules one reminder', async () => {
    const { core, listDates } = await startDevice({});

    await core.device.save({ awaitedDueDate: inDays(120) });

    await waitUntil(() => expect(listDates('week30')).toEqual([inDays(50)]));
  });

  test('signing out offline cancels every kind of reminder', async () => {
    const { device, core, getScheduled, listDates } = await startDevice({ user: NEWBORN });
    await core.device.save({ awaitedDueDate: inDays(280) });
    await waitUntil(() => expect(listDates('week30')).toHaveLength(1));
    device.setOnline(false);

    await core.session.signOut();

    await waitUntil(() => expect(getScheduled()).toEqual([]));
  });

  test('ending the pregnancy offline removes scheduled and delivered reminders', async () => {
    const { device, push, records } = await startDevice({ user: { dueDate: inDays(50) } });
    device.clock.advance(2 * DAY_MS);
    push.deliverDue();
    expect(push.tray.getState().showing).toHaveLength(1);
    device.setOnline(false);

    await patchFirstRecord(records, 'pregnancies', { status: 'ended' });

    await waitUntil(() => expect(push.tray.getState()).toEqual({ scheduled: [], showing: [] }));
  });
});

describe('the OS schedule', () => {
  test('is rebuilt on return to the app, without delivering past reminders', async () => {
    const { device, core, push, listDates } = await startDevice({ guest: NEWBORN });
    push.tray.setState({ scheduled: [] });
    device.clock.set(instantInAlmaty('2027-03-06', '12:00'));

    core.wake();

    await waitUntil(() => expect(listDates('vaccine')).toEqual(VISIT_REMINDER_DATES.slice(1)));
    expect(push.tray.getState().showing).toEqual([]);
  });

  test('is set again by a new process, even when it still lists the reminders', async () => {
    const { device, core, push, getScheduled } = await startDevice({ guest: NEWBORN });
    core.close();
    const scheduleLocal = jest.spyOn(push, 'scheduleLocal');

    await startCore(device);

    await waitUntil(() => expect(scheduleLocal).toHaveBeenCalledTimes(getScheduled().length));
  });

  test('is refilled to 60 of 100 candidates on return to the app', async () => {
    const [template] = createTestDevice().library.vaccines;
    const vaccines = Array.from({ length: 100 }, (_, index) => {
      const ageDays = 2 * (index + 1);
      return { ...template, id: randomUUID(), ageUnit: 'days', ageFrom: ageDays, ageTo: ageDays, previousCode: null };
    });
    const { device, core, listDates } = await startDevice({
      guest: { ...NEWBORN, notifyWeek: false },
      library: { vaccines },
    });
    device.clock.advance(10 * DAY_MS);

    core.wake();

    const expectedDates = Array.from({ length: 60 }, (_, index) => inDays(11 + 2 * index));
    await waitUntil(() => expect(listDates('vaccine')).toEqual(expectedDates));
  });

  test("keeps today's reminder while the OS is late in delivering it", async () => {
    const { device, core, push, getScheduled, listDates } = await startDevice({ guest: NEWBORN });
    jest.spyOn(push, 'scheduledIds').mockResolvedValue(getScheduled().map(({ id }) => id));
    jest.spyOn(push, 'scheduleLocal').mockResolvedValue();
    device.clock.set(instantInAlmaty('2027-03-06', '10:20'));

    await core.reminders.reconcile();

    expect(listDates('vaccine')).toContain('2027-03-06');
  });

  test('gets the other reminders when one is rejected', async () => {
    const { core, push, getScheduled } = await startDevice({ guest: NEWBORN });
    const reminderCount = getScheduled().length;
    push.tray.setState({ scheduled: [] });
    jest.spyOn(push, 'scheduleLocal').mockRejectedValueOnce(new Error('Failed to schedule'));

    await expect(core.reminders.reconcile()).rejects.toThrow('Failed to schedule');

    expect(getScheduled()).toHaveLength(reminderCount - 1);
  });

  test('is filled on return from the settings, where the permission was granted', async () => {
    const { core, push, listDates } = await startDevice({ guest: NEWBORN, pushAnswer: 'denied' });

    await push.openSettings();
    core.wake();

    await waitUntil(() => expect(listDates('vaccine')).toEqual(VISIT_REMINDER_DATES));
  });
});
