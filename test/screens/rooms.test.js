import { addDemoRooms } from '../../dev/demo/rooms.js';
import { addApprovedRoom, DOWNTOWN_ALMATY } from '../../dev/rooms.js';
import { expect, inDays } from '../support/fixtures.js';
import { countLoadedImages, createJpegFile, fillRoomForm, selectPhotos } from '../support/rooms.js';
import { tour } from '../support/tour.js';

const PROFILE = { birthDate: inDays(-60), districtId: 'almaty-almaly' };

tour('Finding and reviewing a room', async ({ system, person, openPhone, stopAt }) => {
  const people = {
    aigerim: await person({ displayName: 'Айгерим' }),
    dana: await person({ displayName: 'Дана' }),
    madina: await person({ displayName: 'Мадина', ...PROFILE }),
    moderator: await person({ displayName: 'Сәуле' }),
    editor: await person({ role: 'editor' }),
  };
  await addDemoRooms(system, people);
  const phone = await openPhone({ person: people.madina, path: 'nearby', position: DOWNTOWN_ALMATY });
  const { t } = phone;
  await expect(phone.button(/^ТЦ «Алма»/)).toBeVisible();
  await stopAt(phone, 'nearby-list');

  await phone.tab(t('nearby.views.map')).click();
  await expect(phone.page.getByTestId('map')).toBeVisible();
  await stopAt(phone, 'nearby-map');
  await phone.button(/^ТЦ «Алма»/).click();
  await expect(phone.button(t('nearby.openRoom'))).toBeInViewport();
  await stopAt(phone, 'nearby-pin');

  await phone.button(t('nearby.openRoom')).click();
  await expect.poll(() => countLoadedImages(phone)).toBeGreaterThanOrEqual(2);
  await stopAt(phone, 'room');
  await phone.button(t('photos.label', { number: 1, total: 3 })).click();
  await expect(phone.button(t('photos.delete'))).toBeInViewport();
  await stopAt(phone, 'room-photo');
  await phone.button(t('common.close')).click();

  await phone.button(t('reviews.editOrDelete')).scrollIntoViewIfNeeded();
  await stopAt(phone, 'room-reviews');
  await phone.button(t('reviews.editOrDelete')).click();
  await expect(phone.button(t('reviews.publish'))).toBeVisible();
  await stopAt(phone, 'room-review-form');

  await phone.open('profile/reviews');
  await expect(phone.text('ТЦ «Алма»')).toBeVisible();
  await stopAt(phone, 'my-reviews');
});

tour('Adding a room without location', async ({ person, openPhone, stopAt }) => {
  await addApprovedRoom({ editor: await person({ role: 'editor' }) }, { hours: '24/7', amenities: ['changing_table'] });
  const phone = await openPhone({ person: await person(PROFILE), path: 'nearby' });
  const { t } = phone;
  await expect(phone.button(/^ТЦ «Алма»/)).toBeVisible();
  await stopAt(phone, 'nearby-district');

  await phone.button(t('nearby.addRoom')).click();
  await phone.button(t('addRoom.useMap')).click();
  await phone.page.getByTestId('map').click();
  await stopAt(phone, 'add-room-pin');
  await phone.button(t('common.done')).click();
  await phone.button(t('addRoom.submit')).click();
  await phone.heading(t('addRoom.where')).scrollIntoViewIfNeeded();
  await stopAt(phone, 'add-room');

  await fillRoomForm(phone, 'ТЦ «Көктем»');
  await phone.radio(t('hours.weekly')).click();
  await phone.field(t('hours.opens')).fill('930');
  await phone.field(t('hours.closes')).fill('22');
  await phone.button(t('photos.add')).click();
  await expect(phone.button(t('photos.sources.camera'))).toBeInViewport();
  await stopAt(phone, 'add-room-photo-source');
  await selectPhotos(phone, [await createJpegFile(0), await createJpegFile(1)]);
  await expect(phone.heading(t('photos.guidanceTitle'))).toBeHidden();
  await stopAt(phone, 'add-room-hours');

  await phone.setSignal(false);
  await phone.button(t('addRoom.submit')).click();
  await expect(phone.text(t('outbox.waiting'))).toBeVisible();
  await stopAt(phone, 'my-rooms');
});
