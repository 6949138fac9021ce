import { PHOTO_LONG_EDGE_PX } from '@botam/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Returns the URI of an upright JPEG copy in the cache directory, at most PHOTO_LONG_EDGE_PX on its long edge. */
export async function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let original;
  let resized;
  try {
    // The decoded size is used because the picker's can be 0 or ignore the EXIF orientation.
    original = await context.renderAsync();
    const longEdge = original.width >= original.height ? 'width' : 'height';
    resized = await context.resize({ [longEdge]: Math.min(original[longEdge], PHOTO_LONG_EDGE_PX) }).renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return saved.uri;
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released or garbage-collected.
    for (const sharedObject of [resized, original, context]) sharedObject?.release();
  }
}
