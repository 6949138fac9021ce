import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import { after, before, beforeEach, describe, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@botam/domain';
import sharp from 'sharp';
import { addPendingRoom, buildPhotoUpload } from '../../dev/rooms.js';
import { startTestSystem } from '../../dev/testSystem.js';
import { addReports } from './support/moderation.js';
import { createRoom, fetchRoom } from './support/rooms.js';

const createImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'pink' } });

const JPEG = await createImage(64, 48).jpeg().toBuffer();
// A 2000 × 1500 drawing with EXIF, HEVC-coded by heif-enc. An added `irot` box turns it, as in an iPhone portrait.
const HEIC = await readFile(new URL('./fixtures/room.heic', import.meta.url));

/** Returns JPEG with other dimensions in its start-of-frame segment. */
function buildJpegWithHeader({ width, height }) {
  const bytes = Buffer.from(JPEG);
  const frameOffset = bytes.indexOf('ffc0', 'hex');
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

const REFUSED_UPLOADS = [
  ['a PNG', await createImage(8, 8).png().toBuffer(), 'photo_unsupported'],
  ['an AVIF', await createImage(16, 16).avif({ effort: 0 }).toBuffer(), 'photo_unsupported'],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'), 'photo_unsupported'],
  ['an empty file', Buffer.alloc(0), 'photo_unsupported'],
  ['a truncated JPEG', JPEG.subarray(0, JPEG.length - 12), 'photo_unsupported'],
  ['a truncated HEIC', HEIC.subarray(0, 200), 'photo_unsupported'],
  ['a JPEG of 400 megapixels', buildJpegWithHeader({ width: 20_000, height: 20_000 }), 'photo_too_large'],
  ['a JPEG one byte over 10 MB', Buffer.concat([JPEG], MAX_PHOTO_BYTES + 1), 'photo_too_large'],
];

let system;
let room;
let author;

before(async () => {
  system = await startTestSystem();
  await mkdir(system.photoFolder);
});
beforeEach(async () => {
  [room, author] = await Promise.all([createRoom(system), system.person()]);
});
after(() => system.stop());

const listFiles = () => readdir(system.photoFolder);
const listPhotoFiles = async (photoId) => (await listFiles()).filter((name) => name.startsWith(photoId));
const postPhoto = (bytes, headers) => author.post(`/rooms/${room.id}/photos`, buildPhotoUpload(bytes), headers);

async function addPhoto(bytes, fileName) {
  await author.must.post(`/rooms/${room.id}/photos`, buildPhotoUpload(bytes, fileName));
  return (await fetchRoom(author, room.id)).photos.at(-1).id;
}

async function fetchMetadata(photoId, size = 'full') {
  const { format, width, height, exif } = await sharp(await author.must.get(`/photos/${photoId}/${size}`)).metadata();
  return { format, width, height, hasExif: Boolean(exif) };
}

async function fetchStatuses(photoId, clients) {
  const replies = await Promise.all(clients.map((client) => client.get(`/photos/${photoId}/thumbnail`)));
  return replies.map(({ status }) => status);
}

describe('encoding', () => {
  const uprightJpeg = { format: 'jpeg', width: 1200, height: 1600, hasExif: false };

  test('turns a 4000 × 3000 JPEG with orientation 6 into an upright 1200 × 1600', async () => {
    const photoId = await addPhoto(await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer());
    assert.deepEqual(await fetchMetadata(photoId), uprightJpeg);
  });

  test('turns a HEVC-coded HEIC named .jpg into an upright JPEG', async () => {
    assert.equal((await sharp(HEIC).metadata()).compression, 'hevc');
    assert.deepEqual(await fetchMetadata(await addPhoto(HEIC)), uprightJpeg);
  });

  test('makes a 480 px thumbnail', async () => {
    const photoId = await addPhoto(await createImage(800, 600).jpeg().toBuffer());
    assert.equal((await fetchMetadata(photoId, 'thumbnail')).width, 480);
  });

  test('strips the GPS position and the phone model', async () => {
    const exif = { IFD0: { Model: 'Phone X' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 14/1 0/1' } };
    const photoId = await addPhoto(await createImage(64, 48).withExif(exif).jpeg().toBuffer());
    assert.equal((await fetchMetadata(photoId)).hasExif, false);
  });

  test('accepts a file of exactly 10 MB', async () => {
    assert.equal((await postPhoto(Buffer.concat([JPEG], MAX_PHOTO_BYTES))).status, 200);
  });

  for (const [description, bytes, expectedCode] of REFUSED_UPLOADS) {
    test(`rejects ${description} with ${expectedCode} and leaves no file`, async () => {
      const filesBefore = await listFiles();
      assert.equal((await postPhoto(bytes)).body.error.code, expectedCode);
      assert.deepEqual(await listFiles(), filesBefore);
    });
  }

  test('rejects a request without a file with 400', async () => {
    assert.equal((await author.post(`/rooms/${room.id}/photos`, {})).status, 400);
  });
});

describe('storage', () => {
  test("uses neither the uploaded file name nor the user's id", async () => {
    await addPhoto(JPEG, 'aigerim.jpg');
    const exposed = JSON.stringify([await fetchRoom(system.guest, room.id), await listFiles()]);
    assert.doesNotMatch(exposed, new RegExp(`aigerim|${author.id}`));
  });

  test('accepts 5 of 7 simultaneous photos by one user', async () => {
    const replies = await Promise.all(Array.from({ length: 7 }, () => postPhoto(JPEG)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 409, 409]);
  });

  test('a replayed upload stores one photo', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    await Promise.all([postPhoto(JPEG, headers), postPhoto(JPEG, headers)]);
    assert.equal((await fetchRoom(author, room.id)).photos.length, 1);
  });

  test('deleting a photo removes its files', async () => {
    const photoId = await addPhoto(JPEG);
    await author.must.delete(`/photos/${photoId}`);
    assert.deepEqual(await listPhotoFiles(photoId), []);
  });

  test("a user cannot delete another user's photo", async () => {
    const photoId = await addPhoto(JPEG);
    const other = await system.person();
    await other.delete(`/photos/${photoId}`);
    assert.equal((await listPhotoFiles(photoId)).length, 2);
  });

  test('deleting an account removes its photo files', async () => {
    const photoId = await addPhoto(JPEG);
    await author.must.delete('/me');
    assert.deepEqual(await listPhotoFiles(photoId), []);
  });
});

describe('access', () => {
  test("a guest can load an approved room's photo", async () => {
    assert.deepEqual(await fetchStatuses(await addPhoto(JPEG), [system.guest]), [200]);
  });

  test("a pending room's photo is served only to its author and editors", async () => {
    room = await addPendingRoom(author);
    const clients = [author, await system.person({ role: 'editor' }), await system.person(), system.guest];
    assert.deepEqual(await fetchStatuses(await addPhoto(JPEG), clients), [200, 200, 404, 404]);
  });

  test('a hidden photo is neither listed nor served', async () => {
    const photoId = await addPhoto(JPEG);
    await addReports(system, { type: 'photo', id: photoId }, 3);

    assert.deepEqual((await fetchRoom(system.guest, room.id)).photos, []);
    assert.deepEqual(await fetchStatuses(photoId, [system.guest, author]), [404, 404]);
  });
});
