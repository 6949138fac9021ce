import { Refusal } from '@botam/domain';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// With quality 1 the picker skips its own full-size re-encoding. The photo is shrunk afterwards.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

/** A cancelled result has `assets: null`, and an error result has no `assets`. */
const listUris = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

export const photoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new Refusal('camera_denied');
    try {
      return listUris(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // Before Android 10, launchCameraAsync also requests the storage permission.
      throw error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? new Refusal('camera_denied') : error;
    }
  },

  /** The system photo picker needs no permission. Its fallback on older Android versions ignores `selectionLimit`. */
  async selectPhotos(maxCount) {
    const options = { ...PICKER_OPTIONS, allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return listUris(await launchImageLibraryAsync(options));
  },

  recoverPhotos: async () => listUris(await getPendingResultAsync()),
};
