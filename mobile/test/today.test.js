import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp.js';
import { createTestDevice, inDays } from './support/testDevice.js';

test('shows week 33 and its card 50 days before the due date', async () => {
  const device = createTestDevice({ guest: { dueDate: inDays(50) } });
  const card = device.library.cards.find(({ stage, index }) => stage === 'preg' && index === 33);

  await renderApp(device);

  expect(screen.getByRole('heading', { name: 'Неделя 33' })).toBeOnTheScreen();
  expect(await screen.findByText(card.action.ru)).toBeOnTheScreen();
});

test('opens the screen that a deep link names', async () => {
  const { t } = await renderApp(createTestDevice({ user: { dueDate: inDays(50) } }), { path: 'profile' });

  expect(screen.getByRole('heading', { name: t('profile.title') })).toBeOnTheScreen();
});

test('checks the action of the week before the server replies', async () => {
  const device = createTestDevice({ user: { dueDate: inDays(50) } });
  device.server.delayNext('POST /me/changes');
  const { t } = await renderApp(device);
  const name = new RegExp(`^${t('today.action')}`);

  fireEvent.press(await screen.findByRole('checkbox', { name }));

  expect(await screen.findByRole('checkbox', { name, checked: true })).toBeOnTheScreen();
});
