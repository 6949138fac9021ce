import { HOUR_MS, MINUTE_MS } from '@botam/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DOWNTOWN_ALMATY, moveNorth } from '../../../dev/rooms.js';
import { renderApp } from '../support/renderApp.js';
import { buildListedRoom, createRoomsDevice } from '../support/rooms.js';

// Passing a fake handle to Node's clearImmediate hangs the event loop, so immediates stay real.
const FAKE_TIMER_OPTIONS = { doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] };

afterEach(() => jest.useRealTimers());

const findButton = (name) => screen.findByRole('button', { name });
const listRoomNames = () => screen.getAllByText(/^Room /).map(({ props }) => props.children);
const readStorage = ({ services }) => [...services.storage.values.values()].join();
const getPins = () => screen.getByTestId('map').props.pins;

async function openNearby(options) {
  const device = createRoomsDevice(options);
  await renderApp(device, { path: 'nearby' });
  await screen.findAllByText(/^(MEGA|Room )/);
  return device;
}

async function openMap(options) {
  const device = await openNearby(options);
  fireEvent.press(screen.getByText('Карта'));
  return device;
}

describe('list', () => {
  test('sorts by the distance from the exact position', async () => {
    const rooms = [900, 200].map((metres) =>
      buildListedRoom({ name: `Room ${metres}`, ...moveNorth(DOWNTOWN_ALMATY, metres) }),
    );
    await openNearby({ rooms });
    expect(listRoomNames()).toEqual(['Room 200', 'Room 900']);
  });

  test('sends only a rounded position and stores none', async () => {
    const device = await openNearby({ rooms: [buildListedRoom({ lat: 43.3, lng: 76.8 })] });
    await waitFor(() => expect(readStorage(device)).toContain('MEGA'));

    expect(device.server.getRequests('GET /rooms')[0].query).toEqual({ lat: 43.24, lng: 76.93 });
    expect(readStorage(device)).not.toMatch(/:43\.24|:76\.9/);
  });

  test('shows the last seen rooms after an offline restart', async () => {
    const device = await openNearby({ rooms: [buildListedRoom()] });
    await waitFor(() => expect(readStorage(device)).toContain('MEGA'));
    screen.unmount();
    device.setOnline(false);

    await renderApp(device, { path: 'nearby' });

    expect(await findButton(/^MEGA, 0,4\sкм/)).toBeOnTheScreen();
  });

  test('shows restricted access and credits OpenStreetMap', async () => {
    await openNearby({ rooms: [buildListedRoom({ access: 'ask_for_key', source: 'osm' })] });
    expect(screen.getByText('Попросите ключ')).toBeOnTheScreen();
    expect(screen.getByText(/OpenStreetMap/)).toBeOnTheScreen();
  });

  test('the open-now filter hides a closed room', async () => {
    const rooms = [
      buildListedRoom({ name: 'Room A', hours: '24/7' }),
      buildListedRoom({ name: 'Room B', hours: 'off' }),
    ];
    await openNearby({ rooms });
    fireEvent.press(screen.getByLabelText('Открыто сейчас'));
    await waitFor(() => expect(listRoomNames()).toEqual(['Room A']));
  });

  test('without location, requests the district that the user selects', async () => {
    const { server } = await openNearby({ rooms: [buildListedRoom()], position: null });
    fireEvent.press(screen.getByText('Выбрать другой район'));
    fireEvent.press(await screen.findByText('Актау'));
    await waitFor(() => expect(server.getRequests('GET /rooms').at(-1).query).toEqual({ districtId: 'aktau' }));
  });

  test('without a map key, has no map tab', async () => {
    await openNearby({ rooms: [buildListedRoom()], services: { RoomMap: null } });
    expect(screen.queryByText('Карта')).toBeNull();
  });
});

describe('filters', () => {
  const UNLISTED_ROOM = buildListedRoom({
    name: 'Room 51',
    hours: '24/7',
    amenities: ['feeding_chair'],
    ...moveNorth(DOWNTOWN_ALMATY, 9000),
  });
  const pressOpenNow = () => fireEvent.press(screen.getByLabelText('Открыто сейчас'));

  /** Opens Nearby with one room of `hours`. The server returns UNLISTED_ROOM for the queries that satisfy `isMatch`. */
  async function openWithUnlistedRoom(hours, isMatch = ({ filters }) => filters === 'open_now') {
    const rooms = [buildListedRoom({ name: 'Room 1', hours })];
    const device = await openNearby({ rooms });
    device.server.addRoute('GET /rooms', ({ query }) => ({
      items: isMatch(query) ? [UNLISTED_ROOM] : rooms,
      serverTime: device.getServerTime(),
    }));
    return device;
  }

  test('find a room beyond the unfiltered list', async () => {
    await openWithUnlistedRoom('off');
    pressOpenNow();
    await waitFor(() => expect(listRoomNames()).toEqual(['Room 51']));
  });

  test('apply to cached rooms before the server responds', async () => {
    const { server } = await openWithUnlistedRoom('24/7');
    server.delayNext('GET /rooms');
    pressOpenNow();
    expect(listRoomNames()).toEqual(['Room 1']);
  });

  test('apply offline to the rooms that other filters have loaded', async () => {
    const { setOnline } = await openWithUnlistedRoom('off');
    pressOpenNow();
    await screen.findByText('Room 51');
    setOnline(false);
    pressOpenNow();
    await act(async () => fireEvent.press(screen.getByLabelText('Кресло')));
    expect(listRoomNames()).toEqual(['Room 51']);
  });

  test('say that nothing matches only after the server responds', async () => {
    await openNearby({ rooms: [buildListedRoom()] });
    pressOpenNow();
    expect(screen.queryByText('Сбросить фильтры')).toBeNull();
    expect(await screen.findByText('Сбросить фильтры')).toBeOnTheScreen();
  });

  test("find a room around the map's new centre", async () => {
    await openWithUnlistedRoom('off', ({ lat, filters }) => lat === 51.13 && filters === 'open_now');
    fireEvent.press(screen.getByText('Карта'));
    pressOpenNow();
    fireEvent(screen.getByTestId('map'), 'centreChange', { lat: 51.1282, lng: 71.4307 });
    await waitFor(() => expect(getPins()).toMatchObject([{ id: UNLISTED_ROOM.id }]));
  });

  test("keep their pins while a new centre's rooms load", async () => {
    await openWithUnlistedRoom('off', ({ lat, filters }) => lat === 43.3 && filters === 'open_now');
    fireEvent.press(screen.getByText('Карта'));
    pressOpenNow();
    fireEvent(screen.getByTestId('map'), 'centreChange', { lat: 43.3, lng: 76.93 });
    await waitFor(() => expect(getPins()).toHaveLength(1));

    fireEvent(screen.getByTestId('map'), 'centreChange', UNLISTED_ROOM);

    expect(getPins()).toHaveLength(1);
  });
});

describe('live status', () => {
  test('ages to unknown by server time when the phone clock is 3 hours ahead', async () => {
    jest.useFakeTimers(FAKE_TIMER_OPTIONS);
    const room = buildListedRoom();
    const device = createRoomsDevice({ rooms: [room], serverClockOffsetMs: -3 * HOUR_MS });
    room.lastReport = { value: 'free', at: new Date(device.getServerTime() - 29.5 * MINUTE_MS) };
    await renderApp(device, { path: 'nearby' });
    await screen.findByText('Свободно');

    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByText('Неизвестно')).toBeOnTheScreen();
  });

  test('fetches a report that was missed while the socket was down', async () => {
    const room = buildListedRoom();
    const { server, sockets, clock } = await openNearby({ rooms: [room] });
    await waitFor(() => expect(server.getRequests('GET /rooms').length).toBeGreaterThan(1));

    sockets.setOnline(false);
    room.lastReport = { value: 'occupied', at: clock.now() };
    sockets.setOnline(true);

    expect(await screen.findByText('Занято')).toBeOnTheScreen();
  });
});

describe('map', () => {
  test('caps 300 rooms at 100 pins, and a status event recolours one', async () => {
    const rooms = Array.from({ length: 300 }, (_, index) => buildListedRoom(moveNorth(DOWNTOWN_ALMATY, index * 10)));
    const { sockets, clock } = await openMap({ rooms });

    sockets.emit(`room:${rooms[0].id}`, 'room:status', { roomId: rooms[0].id, value: 'free', at: clock.now() });

    await waitFor(() => expect(getPins().filter(({ tone }) => tone === 'green')).toHaveLength(1));
    expect(getPins()).toHaveLength(100);
  });

  test('loads the rooms around a new centre', async () => {
    const { server } = await openMap({ rooms: [buildListedRoom()] });
    fireEvent(screen.getByTestId('map'), 'centreChange', { lat: 51.1282, lng: 71.4307 });
    await waitFor(() =>
      expect(server.getRequests('GET /rooms').map(({ query }) => query)).toContainEqual({ lat: 51.13, lng: 71.43 }),
    );
  });

  test('offers the list when the tiles have not loaded in 10 seconds', async () => {
    jest.useFakeTimers(FAKE_TIMER_OPTIONS);
    await openMap({ rooms: [buildListedRoom()] });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    fireEvent.press(screen.getByText('Открыть список'));
    expect(await screen.findByText('MEGA')).toBeOnTheScreen();
  });
});
