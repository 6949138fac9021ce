import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MAX_IMPORT_BYTES } from '@botam/domain/roomImport/index.js';
import sql from 'sql-template-tag';
import { buildExcelCsv, buildGeoJson, buildImportUpload, buildOsmNode } from '../../dev/roomImports.js';
import { addPendingRoom, moveNorth } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { sendBetweenLocks } from './support/locks.js';
import { createRoomFixture } from './support/roomAdmin.js';

const system = await startTestSystem();
after(system.stop);

/** Returns a file with a room at each of `offsetsMetres` north of `position`. */
function buildFile(position, offsetsMetres) {
  const rows = offsetsMetres.map((metres) => [`Комната ${metres}`, moveNorth(position, metres).lat, position.lng]);
  return buildExcelCsv([['Название', 'Широта', 'Долгота'], ...rows]);
}

const previewFile = async (editor, file) =>
  (await editor.must.post('/console/room-imports/preview', buildImportUpload(file))).rows;
const importFile = async (editor, file, confirmedRows) =>
  (await editor.must.post('/console/room-imports', buildImportUpload(file, confirmedRows))).addedCount;
const findNearestRoom = async ({ lat, lng }) => (await system.guest.must.get(`/rooms?lat=${lat}&lng=${lng}`)).items[0];
const listStatuses = (rows) => rows.map(({ status }) => status);

describe('importing', () => {
  test('stores nothing in a preview', async () => {
    const { editor, position } = await createRoomFixture(system);
    await previewFile(editor, buildFile(position, [777]));

    assert.equal((await editor.must.get('/console/rooms?search=777')).total, 0);
  });

  test('publishes a CSV room to guests', async () => {
    const { editor, position } = await createRoomFixture(system);
    await importFile(editor, buildFile(position, [300]));
    const { name, source } = await findNearestRoom(position);

    assert.deepEqual({ name, source }, { name: 'Комната 300', source: 'csv' });
  });

  test('marks an OpenStreetMap room with its source, for the credit in the app', async () => {
    const { editor, position } = await createRoomFixture(system);
    await importFile(editor, buildGeoJson([buildOsmNode(1, position, { changing_table: 'yes' })]));
    const { amenities, source } = await findNearestRoom(position);

    assert.deepEqual({ amenities, source }, { amenities: ['changing_table'], source: 'osm' });
  });

  test('adds only the fixed row when a file with an error is imported again', async () => {
    const { editor, position } = await createRoomFixture(system);
    const fixedFile = buildFile(position, [0, 100, 200]);

    assert.equal(await importFile(editor, fixedFile.replace('Комната 100', '')), 2);
    assert.equal(await importFile(editor, fixedFile), 1);
  });

  test('locks room_counts in key order, as moving a room to another district does', async () => {
    const { editor, addRoom } = await createRoomFixture(system);
    await addRoom(0, { districtId: 'aktau' });
    await addRoom(100, { districtId: 'semey' });
    const file = buildExcelCsv([
      ['Название', 'Широта', 'Долгота'],
      ['Вокзал Семея', 50.42, 80.23],
      ['Вокзал Актау', 43.65, 51.16],
    ]);
    const { status } = await sendBetweenLocks(system, {
      firstLock: sql`select from room_counts where district_id = 'aktau' for update`,
      sendRequest: () => editor.post('/console/room-imports', buildImportUpload(file)),
      secondLock: sql`select from room_counts where district_id = 'semey' for update nowait`,
    });

    assert.equal(status, 200);
  });

  test('rejects a file over the size limit', async () => {
    const { editor } = await createRoomFixture(system);
    const { body } = await editor.post('/console/room-imports', buildImportUpload(Buffer.alloc(MAX_IMPORT_BYTES + 1)));

    assert.deepEqual(body.error.fields, { file: 'file_too_large' });
  });

  test('rejects a request without a file', async () => {
    const { editor } = await createRoomFixture(system);

    assert.deepEqual((await editor.post('/console/room-imports', {})).body.error.fields, { file: 'required' });
  });
});

describe('duplicates', () => {
  test('flags a row 24 m from a stored room and not a row 26 m from it', async () => {
    const { editor, position, addRoom } = await createRoomFixture(system);
    const room = await addRoom(0);
    const rows = await previewFile(editor, buildFile(position, [24, -26]));

    assert.deepEqual(listStatuses(rows), ['duplicate', 'new']);
    assert.equal(rows[0].duplicateOf.roomId, room.id);
  });

  test('flags a row next to a pending room', async () => {
    const { editor, position } = await createRoomFixture(system);
    await addPendingRoom(await system.person(), position);

    assert.deepEqual(listStatuses(await previewFile(editor, buildFile(position, [5]))), ['duplicate']);
  });

  test('adds a flagged row only when it is confirmed', async () => {
    const { editor, position, addRoom } = await createRoomFixture(system);
    await addRoom(0);
    const file = buildFile(position, [10]);

    assert.equal(await importFile(editor, file), 0);
    assert.equal(await importFile(editor, file, [2]), 1);
  });
});

describe('importing a file again', () => {
  test('adds nothing, even with every row confirmed', async () => {
    const { editor, position } = await createRoomFixture(system);
    const file = buildFile(position, [0, 0, 100]);

    assert.equal(await importFile(editor, file, [2, 3, 4]), 2);
    assert.equal(await importFile(editor, file, [2, 3, 4]), 0);
  });

  test('adds each room once when the imports run concurrently', async () => {
    const { position } = await createRoomFixture(system);
    const editors = await Promise.all([1, 2, 3, 4].map(() => system.person({ role: 'editor' })));
    const counts = await Promise.all(editors.map((editor) => importFile(editor, buildFile(position, [0, 100, 200]))));

    assert.deepEqual(counts.sort(), [0, 0, 0, 3]);
  });

  test('does not restore a closed room', async () => {
    const { editor, position } = await createRoomFixture(system);
    const file = buildFile(position, [0]);
    await importFile(editor, file);
    await editor.must.post(`/console/rooms/${(await findNearestRoom(position)).id}/close`);

    assert.equal(await importFile(editor, file, [2]), 0);
  });

  test('does not restore a room that was merged twice over', async () => {
    const { editor, position, addRoom, mergeRoom } = await createRoomFixture(system);
    const file = buildFile(position, [0]);
    await importFile(editor, file);
    const firstTarget = await addRoom(200);
    await mergeRoom(await findNearestRoom(position), firstTarget);
    await mergeRoom(firstTarget, await addRoom(400, { name: 'Мега' }));
    assert.equal((await findNearestRoom(position)).name, 'Мега');

    assert.equal(await importFile(editor, file, [2]), 0);
  });

  test('still flags a row after its neighbour was merged into a distant room', async () => {
    const { editor, position, addRoom, mergeRoom } = await createRoomFixture(system);
    const target = await addRoom(200);
    await mergeRoom(await addRoom(0), target);
    const [row] = await previewFile(editor, buildFile(position, [10]));

    assert.equal(row.duplicateOf.roomId, target.id);
  });

  test('recognizes an OpenStreetMap element that was renamed and moved', async () => {
    const { editor, position } = await createRoomFixture(system);
    await importFile(editor, buildGeoJson([buildOsmNode(2, position, { changing_table: 'yes' })]));
    const editedNode = buildOsmNode(2, moveNorth(position, 80), { changing_table: 'yes', name: 'Керуен' });

    assert.equal(await importFile(editor, buildGeoJson([editedNode])), 0);
  });
});
