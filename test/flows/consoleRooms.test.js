import { readFile } from 'node:fs/promises';
import { DOWNTOWN_ALMATY } from '../../dev/rooms.js';
import { test as base, expect } from '../support/console.js';
import { clickAndConfirm } from '../support/consoleContent.js';
import { SAMPLE_CSV, seedRoomPair, selectImportFile } from '../support/consoleRooms.js';
import { inDays } from '../support/fixtures.js';

const test = base.extend({
  editor: async ({ system }, provide) => provide(await system.person({ role: 'editor' })),
  rooms: async ({ system, editor }, provide) => provide(await seedRoomPair(system, editor)),
});

test('a room approved in the console appears for another mother', async ({
  system,
  editor,
  rooms,
  openConsole,
  openPhone,
}) => {
  const browser = await openConsole({ person: editor });
  await expect(browser.text('1 комната ждёт проверки')).toBeVisible();

  await browser.link('Проверить').click();
  await browser.link(rooms.pendingRoom.name).click();
  await browser.button('Одобрить').click();
  await expect(browser.text(/^Всё проверено/)).toBeVisible();

  const person = await system.person({ birthDate: inDays(-60), districtId: 'almaty-almaly' });
  const phone = await openPhone({ person, path: 'nearby', position: DOWNTOWN_ALMATY });
  await expect(phone.button(/^Alma Mall/)).toBeVisible();
});

test('a rejection needs a reason, which reaches the author', async ({ editor, rooms, openConsole }) => {
  const browser = await openConsole({ person: editor, path: `rooms/${rooms.pendingRoom.id}` });
  await browser.button('Отклонить').click();
  await browser.button('Отклонить').click();
  await expect(browser.text('Заполните это поле')).toBeVisible();

  await browser.field('Причина').fill('Комната на ремонте');
  await browser.button('Отклонить').click();

  await expect(browser.text('Комната отклонена')).toBeVisible();
  const { items } = await rooms.author.must.get('/me/rooms');
  expect(items).toMatchObject([{ status: 'rejected', rejectionReason: 'Комната на ремонте' }]);
});

test('the rejection dialog keeps its text after Escape and a reload', async ({ editor, rooms, openConsole }) => {
  const browser = await openConsole({ person: editor, path: `rooms/${rooms.pendingRoom.id}` });
  await browser.button('Отклонить').click();
  await browser.field('Причина').fill('Комната на ремонте');
  await browser.page.keyboard.press('Escape');
  await browser.page.reload();

  await browser.button('Отклонить').click();
  await expect(browser.field('Причина')).toHaveValue('Комната на ремонте');
});

test('merging opens the remaining room with the photos of both', async ({ editor, rooms, openConsole }) => {
  const browser = await openConsole({ person: editor, path: `rooms/${rooms.pendingRoom.id}` });

  await browser.button('Объединить: ТЦ «Алма»').click();
  await browser.button('Объединить').click();

  await expect(browser.heading('ТЦ «Алма»')).toBeVisible();
  await expect(browser.button(/^Фото \d/)).toHaveCount(3);
});

test('a photo can be deleted before approval', async ({ editor, rooms, openConsole }) => {
  const browser = await openConsole({ person: editor, path: `rooms/${rooms.pendingRoom.id}` });

  await browser.button('Фото 2').click();
  await browser.button('Удалить фото').click();
  await browser.dialog('Удалить это фото?').getByRole('button', { name: 'Удалить фото' }).click();

  await expect(browser.button(/^Фото \d/)).toHaveCount(1);
});

test('a room found by search can be closed and reopened', async ({ editor, rooms, openConsole }) => {
  const browser = await openConsole({ person: editor, path: 'rooms' });
  await expect(browser.link(rooms.pendingRoom.name)).toBeVisible();
  await browser.searchbox('Название или адрес').fill('АБАЯ');
  await expect(browser.link(rooms.pendingRoom.name)).toBeHidden();
  await browser.link(rooms.approvedRoom.name).click();

  await browser.button('Закрыть комнату').click();
  await expect(browser.text(/^Её нет на карте/)).toBeVisible();
  await browser.button('Вернуть на карту').click();
  await expect(browser.text('Её видят все')).toBeVisible();
});

test('a resolved problem moves to its tab', async ({ editor, rooms, openConsole }) => {
  const browser = await openConsole({ person: editor });

  await browser.link('Разобрать').click();
  await browser.button('Решено').click();

  await expect(browser.text(/^Новых сообщений нет/)).toBeVisible();
  await browser.tab('Решены').click();
  await expect(browser.link(rooms.approvedRoom.name)).toBeVisible();
});

test("a restored form's save over a colleague's correction is refused, and the next keeps both", async ({
  editor,
  rooms,
  openConsole,
}) => {
  const room = rooms.approvedRoom;
  const browser = await openConsole({ person: editor, path: `rooms/${room.id}/edit` });
  await browser.field('Часы работы').fill('пн-пт 10-22, сб-вс 10-20');
  await browser.checkbox('Пеленальный столик').uncheck();
  await editor.must.put(`/console/rooms/${room.id}`, { ...room, position: room, address: 'пр. Абая, 46', version: 1 });
  await browser.page.reload();

  await browser.button('Сохранить').click();
  await expect(browser.text(/эту комнату изменил кто-то из коллег/)).toBeVisible();
  await browser.button('Сохранить').click();

  await expect(browser.heading(room.name)).toBeVisible();
  expect(await editor.must.get(`/console/rooms/${room.id}`)).toMatchObject({
    address: 'пр. Абая, 46',
    hours: 'Mo-Fr 10:00-22:00; Sa-Su 10:00-20:00',
    amenities: ['feeding_chair', 'sink'],
  });
});

test('the home page links to a correction that failed to save, until it is discarded', async ({
  editor,
  rooms,
  openConsole,
}) => {
  const browser = await openConsole({ person: editor, path: `rooms/${rooms.approvedRoom.id}/edit` });
  const unsavedLink = browser.link(`Не сохранено: ${rooms.approvedRoom.name}`);
  await browser.field('Адрес').fill('пр. Абая, 46');
  await browser.page.context().setOffline(true);
  await browser.button('Сохранить').click();
  await expect(browser.text(/^Нет связи/)).toBeVisible();
  await browser.page.context().setOffline(false);

  await browser.link('Главная').click();
  await unsavedLink.click();
  await expect(browser.field('Адрес')).toHaveValue('пр. Абая, 46');

  await clickAndConfirm(browser, 'Отменить правки');
  await browser.link('Главная').click();
  await expect(browser.link(/^Беременность, неделя 33/)).toBeVisible();
  await expect(unsavedLink).toBeHidden();
});

test('the home page stops linking to a correction of a room that was merged away', async ({
  editor,
  rooms,
  openConsole,
}) => {
  const browser = await openConsole({ person: editor, path: `rooms/${rooms.pendingRoom.id}/edit` });
  await browser.field('Адрес').fill('пр. Абая, 46');
  await editor.must.post(`/console/rooms/${rooms.pendingRoom.id}/merge`, { targetId: rooms.approvedRoom.id });
  await browser.page.reload();
  await expect(browser.text(browser.t('errors.not_found'))).toBeVisible();

  await browser.link('Главная').click();
  await expect(browser.link(/^Беременность, неделя 33/)).toBeVisible();
  await expect(browser.link(/^Не сохранено/)).toBeHidden();
});

test('an Excel file adds its new rows and a confirmed duplicate, and names a bad row', async ({
  editor,
  rooms,
  openConsole,
}) => {
  const browser = await openConsole({ person: editor, path: 'rooms/import' });
  const getRow = (name) => browser.page.getByRole('row', { name });
  await selectImportFile(browser, 'rooms.csv', SAMPLE_CSV);
  await expect(getRow(/^6 Алма/)).toContainText(`В 10 м отсюда уже есть ${rooms.approvedRoom.name}`);
  await expect(getRow(/^7 Вокзал/)).toContainText('Широта и долгота перепутаны');

  await browser.checkbox(/^Это другая комната/).check();
  await browser.button('Добавить 3 комнаты').click();

  await expect(browser.tab('Уже загружены · 3')).toBeVisible();
  await browser.link('К списку комнат').click();
  await expect(getRow(/На карте.*из таблицы/)).toHaveCount(3);
});

test('the downloaded template imports once a row is added', async ({ editor, openConsole }) => {
  const browser = await openConsole({ person: editor, path: 'rooms/import', language: 'kk' });
  const download = browser.page.waitForEvent('download');
  await browser.button('Үлгіні жүктеп алу').click();
  const template = await readFile(await (await download).path(), 'utf8');
  expect(template).toMatch(/^\ufeffАтауы;/);

  await selectImportFile(browser, 'rooms.csv', `${template}Әуежай;43,3521;77,0405\r\n`);
  await browser.button('1 бөлмені қосу').click();

  await expect(browser.text('1 бөлме қосылды')).toBeVisible();
});
