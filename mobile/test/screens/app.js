import { createChecklist, DAY_MS, instantInAlmaty, patchRecord } from '@botam/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listControls } from '../support/accessibility.js';
import { renderApp } from '../support/renderApp.js';
import { pressControl } from '../support/rooms.js';
import { submitSignIn } from '../support/submitSignIn.js';
import { createTestDevice, inDays, startCore, USER_EMAIL } from '../support/testDevice.js';

const PREGNANT = { dueDate: inDays(50) };

describe('Today', () => {
  test('checks the action of the week before the server responds', async () => {
    const device = createTestDevice({ user: PREGNANT });
    device.server.delayNext('POST /me/changes');
    const { t } = await renderApp(device);
    const name = new RegExp(`^${t('today.action')}`);

    fireEvent.press(await screen.findByRole('checkbox', { name }));

    expect(await screen.findByRole('checkbox', { name, checked: true })).toBeOnTheScreen();
  });

  test('orders its controls for the screen reader as they are drawn', async () => {
    await renderApp(createTestDevice({ guest: PREGNANT }));
    await screen.findAllByRole('checkbox');

    const roles = listControls().map(({ role }) => role);

    expect(roles.join(' ')).toMatch(/^button checkbox checkbox( button)+( tab){4}$/);
  });

  test('gives twins born at week 34 the baby text of their corrected age', async () => {
    const twins = { birthDate: inDays(-56), dueDate: inDays(-14), babies: ['Айлин', 'Арман'] };
    const device = createTestDevice({ guest: twins });
    const findCard = (key) => device.library.cards.find((card) => card.key === key);

    await renderApp(device);

    expect(await screen.findByText(findCard('baby-2').baby.ru.slice(0, 30), { exact: false })).toBeOnTheScreen();
    expect(screen.getByText(findCard('baby-8').action.ru)).toBeOnTheScreen();
  });

  test('renders when Intl.DateTimeFormat throws', async () => {
    const dateTimeFormat = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
      throw new RangeError('Invalid timeZone');
    });

    await renderApp(createTestDevice({ guest: PREGNANT }));

    expect(screen.getByRole('heading', { name: 'Неделя 33' })).toBeOnTheScreen();
    dateTimeFormat.mockRestore();
  });

  test('opens the birth form in one tap when the due date has passed', async () => {
    const { t } = await renderApp(createTestDevice({ guest: { dueDate: inDays(-5) } }));

    fireEvent.press(screen.getByLabelText(t('profile.enterBirth')));

    expect(await screen.findByLabelText(t('stage.birthDate'))).toBeOnTheScreen();
  });

  test('moves to the next week at midnight', async () => {
    const device = createTestDevice({ guest: { dueDate: inDays(49) } });
    device.clock.set(instantInAlmaty(inDays(1)) - 500);

    await renderApp(device);

    expect(await screen.findByRole('heading', { name: 'Неделя 34' })).toBeOnTheScreen();
  });

  test('recomputes the week when the app returns to the foreground', async () => {
    const device = createTestDevice({ guest: PREGNANT });
    AppState.addEventListener.mockClear();
    await renderApp(device);

    device.clock.advance(14 * DAY_MS);
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByRole('heading', { name: 'Неделя 35' })).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  async function requestCode(device) {
    const { t } = await renderApp(device);
    fireEvent.press(screen.getByRole('button', { name: t('common.next') }));
    fireEvent.changeText(await screen.findByLabelText(t('signIn.phoneLabel')), '8 (701) 123-45-67');
    fireEvent.press(screen.getByRole('button', { name: t('signIn.getCode') }));
    return t;
  }

  test('shows a spinner while the server is slow', async () => {
    const device = createTestDevice();
    device.server.delayNext('POST /auth/code');

    const t = await requestCode(device);

    expect(await screen.findByRole('button', { name: t('signIn.getCode'), busy: true })).toBeOnTheScreen();
  });

  test('offers to continue as a guest when the request times out', async () => {
    const device = createTestDevice();
    device.server.timeOutNext('POST /auth/code');

    const t = await requestCode(device);

    expect(await screen.findByText(t('errors.offline'))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: t('signIn.asGuest') })).toBeEnabled();
  });

  test('says how long to wait after a 429', async () => {
    const device = createTestDevice();
    device.server.failNext('POST /auth/code', 429, { retryAfter: 180 });

    await requestCode(device);

    expect(await screen.findByText(/через 3 минуты/)).toBeOnTheScreen();
  });

  test('allows a resend only after 30 seconds', async () => {
    const device = createTestDevice();
    const t = await requestCode(device);
    expect(await screen.findByRole('button', { name: /^Новый код — через/ })).toBeDisabled();

    device.clock.advance(30_000);

    expect(await screen.findByRole('button', { name: t('signIn.resend') })).toBeEnabled();
  });
});

describe('an expired session', () => {
  function expireSession(device) {
    device.accounts.expireTokens();
    device.setOnline(true);
  }

  test("opens sign-in with the account's contact", async () => {
    const device = createTestDevice({ user: PREGNANT });
    const { t } = await renderApp(device);

    expireSession(device);

    expect(await screen.findByLabelText(t('signIn.emailLabel'))).toHaveDisplayValue(USER_EMAIL);
  });

  test('leaves no open form for the next account', async () => {
    const device = createTestDevice({ user: PREGNANT });
    const { t } = await renderApp(device, { path: 'calculator' });
    fireEvent.changeText(await screen.findByLabelText(t('payments.form.monthlyIncome')), '456789');
    expireSession(device);

    await submitSignIn('other@botam.test', t);

    expect(await screen.findByText(t('today.noStageTitle'))).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('456789', { includeHiddenElements: true })).toBeNull();
  });
});

test('the outbox screen quotes no checklist after a pregnancy has ended offline', async () => {
  const device = createTestDevice({ user: PREGNANT, online: false });
  const [pregnancyId] = Object.keys(device.account.snapshot.pregnancies);
  const core = await startCore(device);
  const { records } = core.session.getState().account;
  await records.change([createChecklist(device.services.newId(), { text: 'Пелёнки' }, device.clock.now())]);
  await records.change([patchRecord('pregnancies', pregnancyId, { status: 'ended' })]);
  core.close();

  const { t } = await renderApp(device, { path: 'profile/outbox' });

  await screen.findByText(t('writes.changes'));
  expect(screen.queryByText('Пелёнки')).toBeNull();
});

test('the birth form does not restore a hidden twin from a draft', async () => {
  const device = createTestDevice({ guest: { birthDate: inDays(-3), babies: ['Айлин', 'Арман'] } });
  const { t } = await renderApp(device, { path: 'profile' });
  await pressControl(t('profile.correctDates'));
  fireEvent.changeText(await screen.findByLabelText(t('stage.birthDate')), '03.01.2027');
  await pressControl(t('common.back'));
  await pressControl(t('profile.otherChanges'));
  await pressControl(t('stageChanges.putAway', { name: 'Айлин' }));
  await pressControl(t('stageChanges.hide'));

  await pressControl(t('profile.correctDates'));

  expect(await screen.findByDisplayValue('Арман')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Айлин')).toBeNull();
});

test('a render error shows the crash screen and is reported', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failed');
  function DatePicker() {
    throw error;
  }
  const device = createTestDevice({ guest: PREGNANT, services: { DatePicker } });
  const { t } = await renderApp(device, { path: 'profile' });

  fireEvent.press(screen.getByRole('button', { name: t('profile.correctDates') }));
  fireEvent.press(await screen.findByRole('button', { name: t('common.pickDate') }));

  expect(await screen.findByRole('button', { name: t('crash.retry') })).toBeOnTheScreen();
  expect(device.services.crashReports.record).toHaveBeenCalledWith(error);
  consoleError.mockRestore();
});

test('an unreadable disk shows a retry screen, and the retry opens the stored stage', async () => {
  const device = createTestDevice({ guest: PREGNANT });
  jest.spyOn(device.services.storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  const { t } = await renderApp(device);

  fireEvent.press(screen.getByRole('button', { name: t('crash.retry') }));

  expect(await screen.findByRole('heading', { name: 'Неделя 33' })).toBeOnTheScreen();
});
