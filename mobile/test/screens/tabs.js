import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runIdleCallbacks } from '../support/idleCallbacks.js';
import { renderApp } from '../support/renderApp.js';
import { createPopulatedDevice, QUESTION, ROOM } from '../support/routeFixtures.js';

const pressTab = (name) => fireEvent.press(screen.getByRole('tab', { name }));

/** Caches the room list, restarts the app on Today and preloads the tabs. The spies cover only the second start. */
async function restartWithPreloadedTabs() {
  const device = createPopulatedDevice();
  await renderApp(device, { path: 'nearby' });
  await waitFor(() => expect([...device.services.storage.values.values()].join()).toContain('lastSeen'));
  screen.unmount();

  const readPosition = jest.spyOn(device.services.location, 'current');
  const connectSocket = jest.spyOn(device.services, 'connectSocket');
  const httpAdapter = jest.spyOn(device.services, 'httpAdapter');
  await renderApp(device);
  await runIdleCallbacks();

  return () => ({
    positionReadCount: readPosition.mock.calls.length,
    channels: [...connectSocket.mock.results[0].value.channels],
    listPaths: httpAdapter.mock.calls.map(([{ url }]) => url).filter((url) => /rooms|questions/.test(url)),
  });
}

test('a preloaded tab renders its cache, and reaches the position and the server only once visited', async () => {
  const getSideEffects = await restartWithPreloadedTabs();

  expect(screen.getByText(ROOM.name, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(getSideEffects()).toEqual({ positionReadCount: 0, channels: [], listPaths: [] });

  pressTab('Рядом');

  await waitFor(() =>
    expect(getSideEffects()).toEqual({
      positionReadCount: 1,
      channels: [`room:${ROOM.id}`],
      listPaths: expect.arrayContaining(['/rooms']),
    }),
  );
});

test('a preloaded Club is hidden from the screen reader, and loads its feed when visited', async () => {
  const { t } = await renderApp(createPopulatedDevice());
  await runIdleCallbacks();
  expect(screen.getByLabelText(t('club.feed.search'), { includeHiddenElements: true })).not.toBeVisible();

  pressTab(/^Клуб/);

  expect(await screen.findByText(QUESTION.title)).toBeOnTheScreen();
});
