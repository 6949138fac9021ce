import { Refusal } from '@botam/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DOWNTOWN_ALMATY, moveNorth } from '../../../dev/rooms.js';
import { renderApp } from '../support/renderApp.js';
import { buildListedRoom, createRoomsDevice, pressControl } from '../support/rooms.js';

async function openForm(options) {
  const device = createRoomsDevice(options);
  await renderApp(device, { path: 'nearby' });
  await pressControl('Добавить комнату');
  fireEvent.changeText(await screen.findByLabelText('Название'), 'Мега');
  return device;
}

async function submitForm() {
  await pressControl('Кафе');
  await pressControl('Выберите район');
  await pressControl('Алматы, Алмалинский район');
  await pressControl('Отправить на проверку');
}

async function waitForPostedRoom({ server }) {
  await waitFor(() => expect(server.getRequests('POST /rooms')).toHaveLength(1));
  return server.getRequests('POST /rooms')[0].body;
}

test('posts the current position and the typed hours', async () => {
  const device = await openForm();
  await pressControl('По расписанию');
  await pressControl('Вс');
  fireEvent.changeText(screen.getByLabelText('Открытие'), '930');
  fireEvent.changeText(screen.getByLabelText('Закрытие'), '22');
  await submitForm();
  expect(await waitForPostedRoom(device)).toMatchObject({ ...DOWNTOWN_ALMATY, hours: 'Mo-Sa 09:30-22:00' });
});

test('cannot be submitted when location is denied and the pin is untouched', async () => {
  const { server } = await openForm({ position: null });
  await pressControl('Кафе');
  await pressControl('Отправить на проверку');

  expect(await screen.findByText('Поставьте метку там, где находится комната')).toBeOnTheScreen();
  expect(server.getRequests('POST /rooms')).toEqual([]);
});

test('asks for confirmation 24 m from an approved room', async () => {
  const device = await openForm({ rooms: [buildListedRoom(moveNorth(DOWNTOWN_ALMATY, 24))] });
  await submitForm();
  await pressControl('Это другая комната');
  expect(await waitForPostedRoom(device)).toMatchObject({ confirmedNotDuplicate: true });
});

test('explains a denied camera permission and links to the settings', async () => {
  const { services } = await openForm();
  services.photoPicker.takePhoto.mockRejectedValue(new Refusal('camera_denied'));
  await pressControl('Добавить фото');
  await pressControl('Сфотографировать');
  await pressControl(/Нет доступа к камере/);
  expect(services.openSettings).toHaveBeenCalled();
});

test('restores the form and the photo after the app is killed in the camera', async () => {
  const device = await openForm();
  const { takePhoto, recoverPhotos } = device.services.photoPicker;
  takePhoto.mockReturnValue(new Promise(() => {}));
  await pressControl('Добавить фото');
  await pressControl('Сфотографировать');
  await waitFor(() => expect(takePhoto).toHaveBeenCalled());
  screen.unmount();
  recoverPhotos.mockResolvedValueOnce(['camera']);

  await renderApp(device, { path: 'nearby' });
  await pressControl('Вернуться к черновику');

  expect(await screen.findByDisplayValue('Мега')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Убрать фото 1')).toBeOnTheScreen();
});
