import { DAY_MS, instantInAlmaty } from '@botam/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { listControls } from '../support/accessibility.js';
import { renderApp } from '../support/renderApp.js';
import { createTestDevice, inDays } from '../support/testDevice.js';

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
