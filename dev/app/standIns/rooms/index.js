import { photoPicker, photoStore } from './browserPhotos.js';
import { SchematicMap } from './SchematicMap.js';

export const roomServices = {
  RoomMap: (props) => <SchematicMap {...props} />,
  photoPicker,
  photoStore,
  openSettings: () => window.alert('A phone opens its settings here. In a browser, use the site settings.'),
};
