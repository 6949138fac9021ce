import { createChecklist } from '@botam/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStageChanges } from '../../../dev/stageChanges.js';
import { addNoticeRoutes } from '../support/noticeRoutes.js';
import { renderApp } from '../support/renderApp.js';
import { buildListedRoom, createRoomsDevice, pressControl, PROFILE } from '../support/rooms.js';
import { submitSignIn } from '../support/submitSignIn.js';
import { startCore, USER_EMAIL } from '../support/testDevice.js';

async function openRoom(fields, options) {
  const room = buildListedRoom(fields);
  const device = createRoomsDevice({ rooms: [room], ...options });
  await renderApp(device, { path: `rooms/${room.id}` });
  await screen.findByText('MEGA');
  return { ...device, room };
}

test('opens offline from the cached list', async () => {
  const device = createRoomsDevice({ rooms: [buildListedRoom({ hours: 'по звонку', access: 'ask_for_key' })] });
  await renderApp(device, { path: 'nearby' });
  const card = await screen.findByText('MEGA');
  device.setOnline(false);

  fireEvent.press(card);

  expect(await screen.findByText('по звонку')).toBeOnTheScreen();
  expect(screen.getByText('Попросите ключ')).toBeOnTheScreen();
});

describe('a merged room', () => {
  async function openMergedRoom() {
    const [duplicate, room] = [buildListedRoom(), buildListedRoom()];
    const device = createRoomsDevice();
    device.server.addRoute('GET /rooms/:id', () => ({
      room: { photos: [], ownReview: null, ownReportAt: null, ...room },
      serverTime: device.getServerTime(),
    }));
    const addNotice = addNoticeRoutes(device);
    await renderApp(device, { path: `rooms/${duplicate.id}` });
    await screen.findByText('MEGA');
    return { ...device, room, addNotice };
  }

  test('shows the live status of the remaining room', async () => {
    const { sockets, clock, room } = await openMergedRoom();
    sockets.emit(`room:${room.id}`, 'room:status', { roomId: room.id, value: 'occupied', at: clock.now() });
    await waitFor(() => expect(screen.queryByText('Неизвестно')).toBeNull());
  });

  test("marks the remaining room's notices as read", async () => {
    const { server, room, addNotice } = await openMergedRoom();
    addNotice({ kind: 'room_approved', targetId: room.id });
    await waitFor(() => expect(server.getRequests('POST /notices/read')).toHaveLength(1));
  });
});

test("shows the time left from the server's 429", async () => {
  const { server } = await openRoom();
  server.failNext('POST /rooms/:id/status', 'status_too_soon', { retryAfter: 170 });
  await pressControl('Отметить: занято');
  expect(await screen.findAllByText(/через 3 минуты/)).not.toHaveLength(0);
});

test('shows a review written offline as waiting', async () => {
  const { setOnline } = await openRoom();
  setOnline(false);
  await pressControl('Написать отзыв');
  await pressControl('Оценка 5 из 5');
  await pressControl('Опубликовать');
  expect(await screen.findByText('Ждёт связи')).toBeOnTheScreen();
});

test('shows the photo guidance before the picker, then uploads each selected photo', async () => {
  const { server } = await openRoom();
  await pressControl('Добавить фото');
  expect(await screen.findByText('Только комната, без людей')).toBeOnTheScreen();
  await pressControl('Выбрать из галереи');
  await waitFor(() => expect(server.getRequests('POST /rooms/:id/photos')).toHaveLength(2));
});

test('removes a hidden photo from the open screen', async () => {
  const { room, sockets } = await openRoom({ photos: [{ id: 'photo', isOwn: false }] });
  fireEvent.press(screen.getByRole('button', { name: 'Фото 1 из 1' }));
  await screen.findByLabelText('Пожаловаться на фото');

  room.photos = [];
  sockets.emit(`room:${room.id}`, 'room:changed', { roomId: room.id });

  await waitFor(() => expect(screen.queryByLabelText('Пожаловаться на фото')).not.toBeOnTheScreen());
});

test("blocking a review's author removes the review at once", async () => {
  const review = { id: 'review', stars: 1, text: 'Спам', createdAt: 0, authorId: 'author', authorName: 'Аноним' };
  const { setOnline } = await openRoom({}, { reviews: [review] });
  await pressControl('Действия с отзывом: Аноним');
  setOnline(false);
  await pressControl('Заблокировать участницу');
  await pressControl('Заблокировать');
  await waitFor(() => expect(screen.queryByText('Спам')).not.toBeOnTheScreen());
});

test('a closed room says so and has no status buttons', async () => {
  await openRoom({ status: 'closed' });
  expect(screen.getByText('Больше не работает')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Отметить: занято')).toBeNull();
});

test('a banned user gets no write buttons', async () => {
  await openRoom({}, { user: { ...PROFILE, banned: true } });
  expect(screen.queryByLabelText(/Отметить|Написать отзыв|Добавить фото/)).toBeNull();
});

test("resumes a guest's action only after the dialog about the guest's records is answered", async () => {
  const room = buildListedRoom();
  const device = createRoomsDevice({ rooms: [room], user: undefined, guest: PROFILE });
  device.accounts.createAccount(USER_EMAIL, createStageChanges(PROFILE, device.clock.now()));
  const core = await startCore(device);
  const creation = createChecklist(device.services.newId(), { text: 'Аптека' }, device.clock.now());
  await core.session.getState().account.records.change([creation]);
  core.close();
  const { t } = await renderApp(device, { path: `rooms/${room.id}` });
  await pressControl(t('room.reportProblem'));

  await submitSignIn(USER_EMAIL, t);
  await screen.findByText(t('signIn.guestDataTitle'));
  await waitFor(() => expect(screen.queryByText(t('signIn.codeTitle'), { includeHiddenElements: true })).toBeNull());
  await expect(
    screen.findByText(t('report.titles.room'), { includeHiddenElements: true }, { timeout: 200 }),
  ).rejects.toThrow();
  await pressControl(t('signIn.guestDataAdd'));

  expect(await screen.findByText(t('report.titles.room'))).toBeOnTheScreen();
});
