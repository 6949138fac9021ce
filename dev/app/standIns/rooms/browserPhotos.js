import { shrinkPhoto } from '@botam/mobile/platform/rooms/shrinkPhoto.js';
import { v4 as createId } from 'uuid';

const STORE_NAME = 'photos';

const selectFiles = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*,.heic' }, attributes);
    input.addEventListener('change', () => resolve([...input.files].map((file) => URL.createObjectURL(file))));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

export const photoPicker = {
  takePhoto: () => selectFiles({ capture: 'environment' }),
  selectPhotos: (maxCount) => selectFiles({ multiple: maxCount > 1 }),
  recoverPhotos: async () => [],
};

const waitForResult = (request) =>
  new Promise((resolve, reject) => {
    request.addEventListener('success', () => resolve(request.result));
    request.addEventListener('error', () => reject(request.error));
  });

async function runStoreRequest(createRequest) {
  const openRequest = indexedDB.open('botam-queued-photos');
  openRequest.addEventListener('upgradeneeded', () => openRequest.result.createObjectStore(STORE_NAME));
  const database = await waitForResult(openRequest);
  const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  return waitForResult(createRequest(store)).finally(() => database.close());
}

const readBlob = async (key) => (await runStoreRequest((store) => store.get(key))) ?? null;

export const photoStore = {
  async savePhoto(uri) {
    // Chromium cannot decode HEIC, so such a file is uploaded unchanged and decoded by the server.
    const response = await fetch(await shrinkPhoto(uri).catch(() => uri));
    const blob = await response.blob();
    return runStoreRequest((store) => store.put(blob, createId()));
  },
  async getPhotoUri(key) {
    const blob = await readBlob(key);
    return blob && URL.createObjectURL(blob);
  },
  getUploadPart: readBlob,
  removePhoto: (key) => runStoreRequest((store) => store.delete(key)),
};
