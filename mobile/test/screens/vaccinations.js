import { patchRecord } from '@botam/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { createTestDevice, inDays, startCore } from '../support/testDevice.js';

const TWO_MONTH_OLD = { birthDate: '2026-11-05' };
const BIRTH_VISIT_UNMARKED = 'В роддоме, Не отмечено';

const pressControl = async (label) => fireEvent.press(await screen.findByLabelText(label));
const listSavedRecords = (device) => Object.values(device.account.snapshot.vaccineRecords);

async function renderScreen(options, path = 'vaccinations') {
  const device = createTestDevice(options);
  return { device, ...(await renderApp(device, { path })) };
}

test('saves one dose for both twins', async () => {
  const { device } = await renderScreen(
    { user: { ...TWO_MONTH_OLD, babies: ['Айлин', 'Арман'] } },
    'vaccinations/2-months',
  );

  await pressControl('Отметить отдельно: Пневмококк, 1-я доза');
  await pressControl('Арман');
  await pressControl('Сохранить');

  const expectedRecords = Object.keys(device.account.snapshot.babies).map((babyId) => ({
    babyId,
    state: 'given',
    date: '2027-01-07',
    abbreviation: { ru: 'Пневмо' },
  }));
  await waitFor(() => expect(listSavedRecords(device)).toMatchObject(expectedRecords));
});

test('shows the next visit as "not before" after a postponement', async () => {
  await renderScreen({ guest: TWO_MONTH_OLD });

  await pressControl('Перенести: Прививки в 2 месяца');
  fireEvent.changeText(await screen.findByLabelText('На какой день'), '25.01.2027');
  await pressControl('Сохранить');

  expect(await screen.findByText('Не раньше 22 февраля; день назначит врач')).toBeOnTheScreen();
});

test('shows an error for a date before the birth', async () => {
  const { t } = await renderScreen({ guest: TWO_MONTH_OLD });

  await pressControl('Сделано: Прививки в 2 месяца');
  fireEvent.changeText(await screen.findByLabelText('Когда сделали'), '07.01.2026');
  await pressControl('Сохранить');

  expect(await screen.findByText(t('fields.given_before_birth'))).toBeOnTheScreen();
});

test('Undo reverts "all given so far"', async () => {
  await renderScreen({ guest: TWO_MONTH_OLD });
  await pressControl('Да, всё сделано');
  await screen.findByLabelText('В роддоме, Сделано');

  await pressControl('Вернуть');

  expect(await screen.findByLabelText(BIRTH_VISIT_UNMARKED)).toBeOnTheScreen();
});

test('shows a hint that opens the settings when the permission is denied', async () => {
  const { device, t } = await renderScreen({ guest: TWO_MONTH_OLD, pushAnswer: 'denied' });
  const openSettings = jest.spyOn(device.services.push, 'openSettings');

  await pressControl(`${t('notifications.denied')} ${t('notifications.openSettings')}`);

  await screen.findByLabelText(BIRTH_VISIT_UNMARKED);
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('turning the visit switch on asks for the permission and schedules the reminders', async () => {
  const guest = { ...TWO_MONTH_OLD, notifyWeek: false, notifyVaccines: false };
  const { device } = await renderScreen({ guest }, 'profile/notifications');

  await pressControl('Прививки, Накануне, в 10:00');

  await waitFor(async () => expect(await device.services.push.scheduledIds()).toContain('vaccine:visit:2027-02-04'));
});

test('a link shows no vaccination content after the pregnancy has ended', async () => {
  const device = createTestDevice({ guest: { dueDate: inDays(50) } });
  const core = await startCore(device);
  const { records } = core.session.getState().account;
  await records.change([
    patchRecord('pregnancies', Object.keys(records.getState().pregnancies)[0], { status: 'ended' }),
  ]);
  core.close();

  const { t } = await renderApp(device, { path: 'vaccinations' });

  expect(await screen.findByText(t('guide.unavailableTitle'))).toBeOnTheScreen();
  expect(screen.queryByText(/привив/i)).toBeNull();
});

test("a tap that launches the app opens the linked twin's timeline", async () => {
  const device = createTestDevice({ user: { ...TWO_MONTH_OLD, babies: ['Айлин', 'Арман'] } });
  const twin = Object.values(device.account.snapshot.babies).find(({ name }) => name === 'Арман');
  jest.spyOn(device.services.push, 'onMessage').mockImplementationOnce((listener) => {
    listener({ link: `vaccinations?babyId=${twin.id}` });
    return () => {};
  });

  await renderApp(device);

  expect(await screen.findByRole('radio', { name: 'Арман', checked: true })).toBeOnTheScreen();
});

test('marks a whole given visit as due again', async () => {
  const { device } = await renderScreen({ user: TWO_MONTH_OLD }, 'vaccinations/2-months');
  await pressControl('Сделано: Прививки в 2 месяца');
  await pressControl('Сохранить');
  await waitFor(() => expect(listSavedRecords(device)).toHaveLength(2));

  await pressControl('Изменить все отметки: Прививки в 2 месяца');
  await pressControl('Ещё не сделано');
  await pressControl('Сохранить');

  await waitFor(() => expect(listSavedRecords(device)).toEqual([]));
});

test('shows the offline state when the schedule was never downloaded', async () => {
  const { t } = await renderScreen({ guest: TWO_MONTH_OLD, online: false });

  expect(await screen.findByText(t('common.offlineText'))).toBeOnTheScreen();
});
