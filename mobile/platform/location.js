import { MINUTE_MS, Refusal } from '@botam/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

// Indoors a fix can take minutes, and getCurrentPositionAsync has no limit of its own.
const FIX_TIMEOUT_MS = 10_000;

let hasRequestedPermission = false;

async function readPosition() {
  const recent = await getLastKnownPositionAsync({ maxAge: MINUTE_MS, requiredAccuracy: 100 });
  return recent ?? getCurrentPositionAsync({ accuracy: Accuracy.High });
}

export const location = {
  /** Android reports an expired "Only this time" grant as 'denied', so each process may ask once while it can. */
  async permission() {
    const { status, canAskAgain } = await getForegroundPermissionsAsync();
    return status === 'denied' && canAskAgain && !hasRequestedPermission ? 'undetermined' : status;
  },

  async current() {
    hasRequestedPermission = true;
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) throw new Refusal('location_denied');

    return new Promise((resolve, reject) => {
      const handleFailure = () => reject(new Refusal('location_unavailable'));
      const timer = setTimeout(handleFailure, FIX_TIMEOUT_MS);
      readPosition()
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), handleFailure)
        .finally(() => clearTimeout(timer));
    });
  },
};
