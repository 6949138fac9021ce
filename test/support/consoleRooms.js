import { drawRoomPicture } from '../../dev/demo/roomPicture.js';
import { buildExcelCsv } from '../../dev/roomImports.js';
import { addApprovedRoom, addPendingRoom, buildPhotoUpload, DOWNTOWN_ALMATY, moveNorth } from '../../dev/rooms.js';

/** Rows 4 and 5 are new, row 6 is 10 m from `DOWNTOWN_ALMATY`, and row 7 has swapped coordinates. */
export const SAMPLE_CSV = buildExcelCsv([
  ['Комнаты матери и ребёнка, январь'],
  [],
  ['НАЗВАНИЕ', 'Широта', 'Долгота', 'Тип места', 'Район', 'Часы работы', 'Пеленальный столик', 'Телефон'],
  ['ТРЦ «Жұлдыз»', 43.2351, 76.9562, 'ТРЦ', 'Медеуский', 'ежедневно с 10 до 22', 'да', ''],
  ['Емхана № 4', 51.1282, 71.4304, 'поликлиника', '', 'по записи', 'да', ''],
  ['Алма, 3 этаж', moveNorth(DOWNTOWN_ALMATY, -10).lat, DOWNTOWN_ALMATY.lng, 'ТЦ', 'Алмалинский', '', 'нет', ''],
  ['Вокзал', 69.6101, 42.3015, 'вокзал', '', 'круглосуточно', 'да', ''],
]);

export const selectImportFile = ({ page }, name, content) =>
  page.locator('input[type=file]').setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });

async function addPhoto(author, room, variant) {
  await author.must.post(`/rooms/${room.id}/photos`, buildPhotoUpload(await drawRoomPicture(variant)));
}

/** Adds an approved room with a photo, a review and a problem, and 12 m from it a pending room with two photos. */
export async function seedRoomPair(system, editor) {
  const author = await system.person({ displayName: 'Дана' });
  const approvedRoom = await addApprovedRoom(
    { editor },
    {
      name: 'ТЦ «Алма»',
      address: 'пр. Абая, 44',
      directions: '2 этаж, у лифтов',
      hours: 'Mo-Su 10:00-22:00',
      amenities: ['changing_table', 'feeding_chair', 'sink'],
    },
  );
  const pendingRoom = await addPendingRoom(author, {
    ...moveNorth(DOWNTOWN_ALMATY, 12),
    name: 'Alma Mall',
    directions: 'Екінші қабат, лифтінің жанында',
    amenities: ['changing_table'],
  });

  await Promise.all([
    addPhoto(author, approvedRoom, 0),
    addPhoto(author, pendingRoom, 1),
    addPhoto(author, pendingRoom, 2),
  ]);
  await author.must.post(`/rooms/${approvedRoom.id}/reviews`, { stars: 5 });
  await author.must.post('/reports', {
    targetType: 'room',
    targetId: approvedRoom.id,
    reason: 'wrong_hours',
    note: 'По выходным закрывают в восемь вечера',
  });
  return { author, approvedRoom, pendingRoom };
}
