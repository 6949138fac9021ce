import { buildGeoJson, buildOsmNode } from '../../dev/roomImports.js';
import { addApprovedRoom } from '../../dev/rooms.js';
import { expect, tourConsole } from '../support/console.js';
import { SAMPLE_CSV, seedRoomPair, selectImportFile } from '../support/consoleRooms.js';

tourConsole('Console rooms', async ({ system, editor, openConsole, stopAt }) => {
  const { approvedRoom, pendingRoom } = await seedRoomPair(system, editor);
  const browser = await openConsole({ path: 'rooms' });
  const { t, page } = browser;
  await expect(browser.link(pendingRoom.name)).toBeVisible();
  await stopAt(browser, 'console-rooms');

  await browser.link(pendingRoom.name).click();
  await expect(page.locator('main img')).toHaveCount(3);
  await stopAt(browser, 'console-room');

  await browser.button(t('rooms.photos.number', { number: 1 })).click();
  await expect(page.getByRole('dialog').locator('img')).toBeVisible();
  await stopAt(browser, 'console-room-photo');
  await browser.button(t('ra.action.close')).click();

  await browser.button(t('rooms.reject.label')).click();
  await browser.button(t('rooms.reject.presets.notFound.label')).click();
  await stopAt(browser, 'console-room-reject');
  await browser.button(t('ra.action.cancel')).click();

  await browser.button(`${t('rooms.merge.label')}: ${approvedRoom.name}`).click();
  await expect(browser.radio(approvedRoom.name)).toBeChecked();
  await stopAt(browser, 'console-room-merge');

  await browser.open(`rooms/${approvedRoom.id}/edit`);
  await expect(browser.field(t('rooms.fields.name'))).toHaveValue(approvedRoom.name);
  await stopAt(browser, 'console-room-edit');

  await browser.link(t('roomProblems.title')).click();
  await expect(browser.link(approvedRoom.name)).toBeVisible();
  await stopAt(browser, 'console-room-problems');
});

tourConsole('Console room import', async ({ editor, openConsole, stopAt }) => {
  const browser = await openConsole({ path: 'rooms' });
  const { t } = browser;
  await expect(browser.text(t('rooms.empty.all'))).toBeVisible();
  await stopAt(browser, 'console-rooms-empty');

  await browser.link(t('roomImport.open')).click();
  await selectImportFile(browser, 'rooms.csv', [0xcd, 0xe0, 0xe7]);
  await expect(browser.text(t('roomImport.fileErrors.not_utf8'))).toBeVisible();
  await stopAt(browser, 'console-import');

  await addApprovedRoom({ editor });
  await selectImportFile(browser, 'rooms.csv', SAMPLE_CSV);
  await expect(browser.button(t('roomImport.submit', { smart_count: 2 }))).toBeVisible();
  await stopAt(browser, 'console-import-preview');

  const features = [
    buildOsmNode(1, { lat: 51.1283, lng: 71.4251 }, { name: 'Керуен', shop: 'mall', baby_feeding: 'room', level: '1' }),
    buildOsmNode(2, { lat: 51.1284, lng: 71.4251 }, { amenity: 'toilets', changing_table: 'yes', fee: 'yes' }),
    buildOsmNode(3, { lat: 51.1391, lng: 71.4102 }, { name: 'Балапан', changing_table: 'yes', access: 'private' }),
  ];
  await selectImportFile(browser, 'export.geojson', buildGeoJson(features));
  await browser.button(t('roomImport.submit', { smart_count: 1 })).click();
  await expect(browser.text(t('roomImport.nothingToAdd'))).toBeVisible();
  await stopAt(browser, 'console-import-done');
});
