import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/CoreContext.js';
import { useAccount } from './useAccount.js';
import { useAttempt } from './useAttempt.js';

/**
 * Returns `pickPhotos(source)` for 'camera' or 'library', which resolves to the number of photos picked. Each one is
 * copied to the photo store, and `onPhoto` receives its key.
 *
 * Android can kill the app while the camera is open. `targetId` is stored meanwhile, so that the photo is recovered
 * when the same screen opens again.
 */
export function usePhotoPicker({ targetId, maxCount, onPhoto }) {
  const { photoPicker, photoStore } = useServices();
  const { drafts } = useAccount();
  const attempt = useAttempt();

  async function storePhotos(getUris) {
    try {
      const uris = (await getUris()).slice(0, maxCount);
      for (const uri of uris) await onPhoto(await photoStore.savePhoto(uri));
      return uris.length;
    } finally {
      await drafts.save({ photoTargetId: undefined });
    }
  }

  const recoverPhotos = useEffectEvent(() => attempt(() => storePhotos(photoPicker.recoverPhotos)));
  useEffect(() => {
    if (drafts.getState().photoTargetId === targetId) recoverPhotos();
  }, [drafts, targetId]);

  return async function pickPhotos(source) {
    await drafts.save({ photoTargetId: targetId });
    return storePhotos(() => (source === 'camera' ? photoPicker.takePhoto() : photoPicker.selectPhotos(maxCount)));
  };
}
