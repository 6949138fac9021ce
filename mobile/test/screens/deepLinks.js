import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createStageChanges } from '../../../dev/stageChanges.js';
import { renderApp } from '../support/renderApp.js';
import { buildListedRoom, createRoomsDevice, PROFILE } from '../support/rooms.js';
import { submitSignIn } from '../support/submitSignIn.js';
import { USER_EMAIL } from '../support/testDevice.js';

const ROOM = buildListedRoom();

function createFreshInstall() {
  const device = createRoomsDevice({ rooms: [ROOM], user: undefined });
  device.accounts.createAccount(USER_EMAIL, createStageChanges(PROFILE, device.clock.now()));
  return device;
}

async function finishOnboarding(t) {
  fireEvent.press(screen.getByLabelText(t('common.next')));
  await submitSignIn(USER_EMAIL, t);
}

test('a link that started a fresh install opens after onboarding', async () => {
  const { t } = await renderApp(createFreshInstall(), { path: `rooms/${ROOM.id}` });

  await finishOnboarding(t);

  expect(await screen.findByText(ROOM.name)).toBeOnTheScreen();
});

test('a link received during onboarding opens after it', async () => {
  const { t } = await renderApp(createFreshInstall());
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  act(() => handleUrl({ url: `botam://rooms/${ROOM.id}` }));

  await finishOnboarding(t);

  expect(await screen.findByText(ROOM.name)).toBeOnTheScreen();
});
