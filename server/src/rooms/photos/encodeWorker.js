import { PHOTO_LONG_EDGE_PX, Refusal } from '@botam/domain';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { defineWorkerTask } from '../../workers/task.js';

const THUMBNAIL_LONG_EDGE_PX = 480;
// Above the 8192 × 6144 of a 50-megapixel phone camera.
const MAX_PIXELS = 52_000_000;

const isJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;

function checkPixelCount({ width, height }) {
  if (width * height > MAX_PIXELS) throw new Refusal('photo_too_large');
}

async function openJpeg(bytes) {
  // Some phone cameras write harmless JPEG warnings, which sharp rejects by default.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  checkPixelCount(await image.metadata());
  return image;
}

/** The prebuilt sharp has no HEVC decoder. heic-decode applies the file's rotation, and throws on other formats. */
async function openHeic(bytes) {
  const frames = await decodeHeic.all({ buffer: bytes });
  try {
    checkPixelCount(frames[0]);
    const { data, width, height } = await frames[0].decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    frames.dispose();
  }
}

/** sharp writes no metadata unless asked to. */
const encodeJpeg = (image, longEdgePx) =>
  image.resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality: 80 }).toBuffer();

/** Returns the `{ full, thumbnail }` JPEGs of an uploaded JPEG or HEIC. */
async function encodeUpload(bytes) {
  try {
    const image = isJpeg(bytes) ? await openJpeg(bytes) : await openHeic(bytes);
    const full = await encodeJpeg(image, PHOTO_LONG_EDGE_PX);
    return { full, thumbnail: await encodeJpeg(sharp(full), THUMBNAIL_LONG_EDGE_PX) };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('photo_unsupported');
  }
}

export default defineWorkerTask(encodeUpload);
