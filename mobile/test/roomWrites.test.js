import { MINUTE_MS } from '@botam/domain';
import { WRITE_KINDS } from '../src/services/outbox/kinds.js';
import { applyStatusEvent, mergeCachedReports, ROOM_LISTS_KEY } from '../src/store/roomCache.js';
import { buildListedRoom, createRoomsDevice } from './support/rooms.js';
import { startCore } from './support/testDevice.js';
import { waitUntil } from './support/waitUntil.js';

async function startOffline() {
  const device = createRoomsDevice({ online: false });
  const core = await startCore(device);
  return { device, core, ...core.session.getState().account };
}

async function queueRoomWithPhoto({ device, outbox }) {
  const photoKey = await device.services.photoStore.savePhoto('camera');
  const entryId = await outbox.add('room', { roomId: 'new', name: 'Мега' });
  await outbox.add('photo', { roomId: 'new', photoKey }, { dependsOn: entryId });
  return entryId;
}

const waitForErrorCodes = (outbox, expected) =>
  waitUntil(() => expect(outbox.getState().entries.map(({ error }) => error?.code)).toStrictEqual(expected));

test('a queued status report carries its age', async () => {
  const { device, outbox } = await startOffline();
  await outbox.add('roomStatus', { roomId: 'room', value: 'occupied' });
  device.clock.advance(20 * MINUTE_MS);
  device.setOnline(true);
  await waitForErrorCodes(outbox, []);

  const [{ body }] = device.server.getRequests('POST /rooms/:id/status');
  expect(Math.floor(body.ageMs / MINUTE_MS)).toBe(20);
});

test('a photo waits until its room, refused as a duplicate, is confirmed', async () => {
  const { device, outbox } = await startOffline();
  const entryId = await queueRoomWithPhoto({ device, outbox });
  device.server.failNext('POST /rooms', 'room_duplicate');
  device.setOnline(true);
  await waitForErrorCodes(outbox, ['room_duplicate', undefined]);
  expect(device.server.getRequests('POST /rooms/:id/photos')).toHaveLength(0);

  await outbox.retry(entryId, WRITE_KINDS.room.remedies.room_duplicate);

  await waitForErrorCodes(outbox, []);
  expect(device.server.getRequests('POST /rooms').at(-1).body.confirmedNotDuplicate).toBe(true);
  expect(device.server.getRequests('POST /rooms/:id/photos')).toHaveLength(1);
});

test('an uploaded photo is removed from the photo store', async () => {
  const { device, outbox } = await startOffline();
  await queueRoomWithPhoto({ device, outbox });
  device.setOnline(true);
  await waitUntil(() => expect(device.services.photoStore.savedKeys.size).toBe(0));
});

test('a photo whose file is missing fails instead of waiting for a connection', async () => {
  const { device, outbox } = await startOffline();
  device.setOnline(true);
  await outbox.add('photo', { roomId: 'room', photoKey: 'missing.jpg' });
  await waitForErrorCodes(outbox, ['photo_missing']);
});

test('signing out removes queued and draft photos', async () => {
  const { device, core, outbox, drafts } = await startOffline();
  const { photoStore } = device.services;
  await queueRoomWithPhoto({ device, outbox });
  await drafts.save({ room: { photoKeys: [await photoStore.savePhoto('draft')] } });

  await core.session.signOut();

  expect(photoStore.savedKeys.size).toBe(0);
});

test('a reply that a status event overtook keeps the newer report', async () => {
  const { core, id, cache } = await startOffline();
  const room = buildListedRoom({ lastReport: { value: 'free', at: '2027-01-07T06:50:00Z' } });
  core.queryClient.setQueryData([id, ...ROOM_LISTS_KEY, 'lastSeen'], { items: [room] });

  applyStatusEvent(cache, { roomId: room.id, value: 'occupied', at: '2027-01-07T07:00:00Z' });

  expect(mergeCachedReports(cache, [room])[0].lastReport.value).toBe('occupied');
});
