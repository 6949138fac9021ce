import { districtLabel } from '@botam/domain';
import { drawRoomPicture } from '../../dev/demo/roomPicture.js';

export const createJpegFile = async (variant) => ({
  name: 'room.jpg',
  mimeType: 'image/jpeg',
  buffer: await drawRoomPicture(variant),
});

/** Selects `files` from the open photo source sheet. */
export async function selectPhotos({ page, button, t }, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(t('photos.sources.library')).click()]);
  await chooser.setFiles(files);
}

/** Fills the required fields of the open Add room form, whose pin must be placed. */
export async function fillRoomForm({ button, radio, field, t, language }, name) {
  await button(t('nearby.selectDistrict')).click();
  await radio(districtLabel('almaty-almaly', language)).click();
  await field(t('addRoom.fields.name')).fill(name);
  await radio(t('room.placeTypes.mall')).click();
}

/** Returns the number of visible images that have finished loading. */
export const countLoadedImages = ({ page }) =>
  page.locator('img:visible').evaluateAll((images) => images.filter(({ naturalWidth }) => naturalWidth > 0).length);
