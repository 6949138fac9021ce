import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';
import { createTestDevice, inDays } from '../support/testDevice.js';

const PREGNANT = { dueDate: inDays(50) };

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
