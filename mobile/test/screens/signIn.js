import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { submitSignIn } from '../support/submitSignIn.js';
import { createTestDevice, inDays, USER_EMAIL } from '../support/testDevice.js';

const PREGNANT = { dueDate: inDays(50) };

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
