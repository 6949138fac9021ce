import { MINUTE_MS } from '@botam/domain';
import { addApprovedRoom, addPendingRoom, buildPhotoUpload } from '../rooms.js';
import { drawRoomPicture } from './roomPicture.js';

// Every room and review here is invented. `author`, and the first item of `reviews` and `report`, are keys of LOGINS.
const ROOMS = [
  {
    name: 'ТЦ «Алма»',
    lat: 43.2467,
    lng: 76.9284,
    address: 'ул. Яблоневая, 12',
    directions: '2 этаж, у лифтов',
    hours: 'Mo-Su 10:00-22:00',
    amenities: ['changing_table', 'feeding_chair', 'sink', 'stroller_access'],
    author: 'madina',
    photoCount: 3,
    reviews: [
      ['madina', 5, 'Тихо и чисто, кресло удобное. Коляска проходит в дверь.'],
      ['moderator', 5, 'Жылы әрі таза. Бөпемді асықпай тамақтандырдым.'],
      ['dana', 4, 'Заходила с сестрой и племянником. Указателя нет, ищите за лифтами.'],
    ],
    report: ['madina', 'free'],
  },
  {
    name: 'Детская поликлиника «Балапан»',
    lat: 43.2385,
    lng: 76.9152,
    placeType: 'clinic',
    access: 'ask_for_key',
    address: 'ул. Тополиная, 7',
    directions: '1 этаж, ключ в регистратуре',
    hours: 'Mo-Fr 08:00-20:00; Sa 09:00-14:00',
    amenities: ['changing_table', 'sink'],
    author: 'madina',
    photoCount: 1,
    reviews: [['madina', 4, 'Утром бывает очередь, после обеда свободно.']],
    report: ['moderator', 'occupied'],
  },
  {
    name: '«Бауырсақ» дәмханасы',
    lat: 43.2551,
    lng: 76.9437,
    districtId: 'almaty-medeu',
    placeType: 'cafe',
    access: 'customers_only',
    directions: 'Балалар бұрышының жанында',
    hours: 'Mo-Th 09:00-23:00; Fr-Sa 09:00-01:00; Su 10:00-22:00',
    amenities: ['feeding_chair', 'microwave'],
    author: 'moderator',
    photoCount: 2,
    reviews: [['moderator', 5, 'Сүт қоспасын жылытып берді, рақмет!']],
  },
  {
    name: 'Автовокзал «Северный»',
    lat: 43.2712,
    lng: 76.9339,
    districtId: 'almaty-zhetysu',
    placeType: 'station',
    directions: 'Зал ожидания, справа от касс',
    hours: '24/7',
    amenities: ['changing_table', 'feeding_chair', 'microwave'],
    author: 'aigerim',
    reviews: [['madina', 3, 'Шумно, зато открыто и ночью.']],
  },
  {
    name: 'Библиотека «Ертегі»',
    lat: 43.2268,
    lng: 76.9371,
    districtId: 'almaty-bostandyk',
    placeType: 'other',
    directions: 'За гардеробом',
    hours: 'Tu-Su 14:00-19:00',
    amenities: ['changing_table', 'stroller_access'],
    author: 'dana',
  },
  {
    name: 'ТЦ «Көктем»',
    lat: 43.2279,
    lng: 76.8601,
    districtId: 'almaty-auezov',
    amenities: ['changing_table'],
    author: 'dana',
  },
  {
    name: '«Самал» сауда орталығы',
    lat: 51.1282,
    lng: 71.4307,
    districtId: 'astana-esil',
    directions: '3-қабат, ойын алаңының жанында',
    hours: 'Mo-Su 10:00-22:00',
    amenities: ['changing_table', 'feeding_chair', 'sink'],
    author: 'moderator',
    photoCount: 1,
  },
  {
    name: 'Семейное кафе «Шуақ»',
    lat: 43.2329,
    lng: 76.9046,
    districtId: 'almaty-bostandyk',
    placeType: 'cafe',
    directions: 'Вход со двора',
    hours: 'Mo-Su 09:00-21:00',
    amenities: ['changing_table', 'feeding_chair'],
    author: 'madina',
    photoCount: 2,
    isPending: true,
  },
];

/** Returns the added rooms. */
export async function addDemoRooms(system, people) {
  const pictures = await Promise.all([0, 1, 2].map(drawRoomPicture));
  const rooms = [];

  for (const { author: authorKey, photoCount = 0, reviews = [], report, isPending, ...fields } of ROOMS) {
    const author = people[authorKey];
    const room = await (isPending ? addPendingRoom(author, fields) : addApprovedRoom({ ...people, author }, fields));
    rooms.push(room);

    for (const picture of pictures.slice(0, photoCount)) {
      await author.must.post(`/rooms/${room.id}/photos`, buildPhotoUpload(picture));
    }
    for (const [key, stars, text] of reviews) await people[key].must.post(`/rooms/${room.id}/reviews`, { stars, text });
    if (report) {
      const [key, value] = report;
      await people[key].must.post(`/rooms/${room.id}/status`, { value, ageMs: 6 * MINUTE_MS });
    }
  }
  return rooms;
}
