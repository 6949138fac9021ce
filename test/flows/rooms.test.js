import { readFile } from 'node:fs/promises';
import { addApprovedRoom, DOWNTOWN_ALMATY, moveNorth } from '../../dev/rooms.js';
import { expect, inDays, test } from '../support/fixtures.js';
import { countLoadedImages, createJpegFile, fillRoomForm, selectPhotos } from '../support/rooms.js';
import { signIn } from '../support/signIn.js';

const HEIC_URL = new URL('../../server/test/fixtures/room.heic', import.meta.url);
const PROFILE = { birthDate: inDays(-60), districtId: 'almaty-almaly' };
const AT_NEARBY = { path: 'nearby', position: DOWNTOWN_ALMATY };

async function addRoom400MetresAway(system) {
  const editor = await system.person({ role: 'editor' });
  return addApprovedRoom({ editor }, { name: 'MEGA', ...moveNorth(DOWNTOWN_ALMATY, 400) });
}

test(
  'a room 400 m away shows 0,4 км and an unknown status',
  { tag: '@acceptance-04' },
  async ({ system, openPhone }) => {
    await addRoom400MetresAway(system);
    const phone = await openPhone({ guest: PROFILE, position: DOWNTOWN_ALMATY });

    await phone.tab('Рядом').click();

    await expect(phone.button(/^MEGA/)).toContainText('0,4 км');
    await expect(phone.button(/^MEGA/)).toContainText('Неизвестно');
  },
);

test(
  'a status report reaches all users, and a second is refused',
  { tag: '@acceptance-05' },
  async ({ system, openPhone }) => {
    const room = await addRoom400MetresAway(system);
    const [reporter, other, guest] = await Promise.all([
      openPhone({ person: await system.person(PROFILE), path: `rooms/${room.id}` }),
      openPhone({ person: await system.person(PROFILE), path: `rooms/${room.id}` }),
      openPhone({ guest: PROFILE, ...AT_NEARBY }),
    ]);
    await guest.tab('Карта').click();
    await expect(guest.button('MEGA, Неизвестно')).toBeVisible();
    await expect(other.text('Отметок ещё не было')).toBeVisible();

    await reporter.button('Отметить: занято').click();

    await expect(other.text('Отметили только что').locator('..')).toContainText('Занято');
    await expect(guest.button('MEGA, Занято')).toBeVisible();
    await guest.tab('Список').click();
    await expect(guest.button(/^MEGA/)).toContainText('Занято');

    await reporter.button('Отметить: свободно').click();

    await expect(reporter.text('Снова можно будет через 5 минут')).toBeVisible();
    await expect(reporter.text('Отметили только что').locator('..')).toContainText('Занято');
  },
);

test(
  'a room with 2 photos stays private until it is approved',
  { tag: '@acceptance-06' },
  async ({ system, openPhone }) => {
    const author = await system.person(PROFILE);
    const phone = await openPhone({ person: author, ...AT_NEARBY });
    const heicFile = { name: 'room.heic', mimeType: 'image/heic', buffer: await readFile(HEIC_URL) };

    await phone.button('Добавить комнату').click();
    await fillRoomForm(phone, 'Мега');
    await phone.button('Добавить фото').click();
    await selectPhotos(phone, [await createJpegFile(), heicFile]);
    await expect(phone.button('Убрать фото 2')).toBeVisible();
    await phone.button('Отправить на проверку').click();

    await phone.button(/^Мега, На проверке/).click();
    await expect(phone.button('Фото 2 из 2')).toBeVisible();
    await expect.poll(() => countLoadedImages(phone)).toBe(2);
    const other = await openPhone({ person: await system.person(PROFILE), ...AT_NEARBY });
    await expect(other.heading('Здесь пока нет комнат')).toBeVisible();

    const [room] = (await author.must.get('/me/rooms')).items;
    const editor = await system.person({ role: 'editor' });
    await editor.must.post(`/console/rooms/${room.id}/approve`);

    await expect(phone.button('Отметить: занято')).toBeVisible();
    await other.open('nearby');
    await other.button(/^Мега/).click();
    await expect.poll(() => countLoadedImages(other)).toBe(2);
  },
);

test('a room queued offline survives a restart and asks about a duplicate', async ({ system, openPhone }) => {
  const room = await addRoom400MetresAway(system);
  const person = await system.person(PROFILE);
  const phone = await openPhone({ person, path: 'nearby', position: moveNorth(room, 24), signal: false });
  await phone.button('Добавить комнату').click();
  await fillRoomForm(phone, 'Мега');
  await phone.button('Добавить фото').click();
  await selectPhotos(phone, [await createJpegFile()]);
  await phone.button('Отправить на проверку').click();
  await expect(phone.text('Ждёт связи')).toBeVisible();

  await phone.open('profile/rooms');
  await phone.setSignal(true);
  await phone.button('Это другая комната').click();

  await phone.button(/^Мега, На проверке/).click();
  await expect(phone.button('Фото 1 из 1')).toBeVisible();
});

test('a guest who starts a review is asked to sign in and for a name first', async ({ system, openPhone }) => {
  const room = await addRoom400MetresAway(system);
  const phone = await openPhone({ guest: PROFILE, path: `rooms/${room.id}` });

  await phone.button('Написать отзыв').click();
  await signIn(phone, system, 'new@botam.test');
  await phone.field(phone.t('displayName.label')).fill('Дана');
  await phone.button('Сохранить').click();
  await phone.radio('Оценка 4 из 5').click();
  await phone.button('Опубликовать').click();

  await expect(phone.text('4,0 из 5 · 1 отзыв')).toBeVisible();
});
