import { Refusal } from '@botam/domain';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shrinkPhoto } from './shrinkPhoto.js';

// The system can purge the cache directory, so queued photos live in the document directory. Only the file name is
// stored, because the directory's absolute path changes when iOS updates the app.
const DIRECTORY_NAME = 'queued-photos';

const getFile = (key) => new File(Paths.document, DIRECTORY_NAME, key);

export const photoStore = {
  async savePhoto(uri) {
    const shrunkUri = await shrinkPhoto(uri).catch(() => {
      throw new Refusal('photo_unreadable');
    });
    const key = `${randomUUID()}.jpg`;
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(shrunkUri).move(getFile(key));
    return key;
  },

  getPhotoUri: async (key) => getFile(key).uri,

  /** Android reports a missing file or a part without a MIME type as a network error, which would be retried. */
  async getUploadPart(key) {
    const file = getFile(key);
    return file.exists ? { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } : null;
  },

  async removePhoto(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
