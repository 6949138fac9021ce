import { Linking } from 'react-native';
import { config } from '../../src/config/index.js';
import { GoogleRoomMap } from './GoogleRoomMap.js';
import { photoPicker } from './photoPicker.js';
import { photoStore } from './photoStore.js';

// The wrapper defers react-native-maps to the first render of a map.
const LazyRoomMap = (props) => <GoogleRoomMap {...props} />;

export const roomServices = {
  // The Google Maps SDK crashes the app when a map view is created without an API key.
  RoomMap: config.hasMapKey ? LazyRoomMap : null,
  photoPicker,
  photoStore,
  openSettings: () => Linking.openSettings(),
};
