import { MINUTE_MS, Refusal } from '@botam/domain';
import * as Location from 'expo-location';

// Indoors a fix can take minutes, and getCurrentPositionAsync has no limit of its own.
const FIX_TIMEOUT_MS = 10_000;

async function locate() {
  const recent = await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS, requiredAccuracy: 100 });
  return recent ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
}

export const location = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,

  async current() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) throw new Refusal('location_denied');

    return new Promise((resolve, reject) => {
      const giveUp = () => reject(new Refusal('location_unavailable'));
      const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
      locate()
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), giveUp)
        .finally(() => clearTimeout(timer));
    });
  },
};
