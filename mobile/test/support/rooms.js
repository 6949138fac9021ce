import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildRoom, DOWNTOWN_ALMATY, moveNorth } from '../../../dev/rooms.js';
import { createTestDevice, inDays } from './testDevice.js';

export const PROFILE = { birthDate: inDays(-60), districtId: 'almaty-almaly', displayName: 'Дана' };

/** Returns an approved room as the API lists it, by default 400 m from DOWNTOWN_ALMATY. */
export const buildListedRoom = (fields) =>
  buildRoom({
    name: 'MEGA',
    ...moveNorth(DOWNTOWN_ALMATY, 400),
    access: 'free',
    amenities: [],
    hours: '',
    address: '',
    directions: '',
    status: 'approved',
    source: 'mother',
    rating: null,
    reviewCount: 0,
    lastReport: null,
    ...fields,
  });

function createPhotoServices() {
  const savedKeys = new Set();
  return {
    photoPicker: {
      takePhoto: jest.fn(async () => ['camera']),
      selectPhotos: jest.fn(async () => ['first', 'second']),
      recoverPhotos: jest.fn(async () => []),
    },
    photoStore: {
      savedKeys,
      async savePhoto(uri) {
        savedKeys.add(`${uri}.jpg`);
        return `${uri}.jpg`;
      },
      getPhotoUri: async (key) => `file:///${key}`,
      getUploadPart: async (key) => (savedKeys.has(key) ? key : null),
      removePhoto: async (key) => savedKeys.delete(key),
    },
  };
}

/** A signed-in test device in downtown Almaty whose server returns `rooms`. Tests can mutate them. */
export function createRoomsDevice({ rooms = [], reviews = [], serverClockOffsetMs = 0, services, ...options } = {}) {
  const device = createTestDevice({
    user: PROFILE,
    position: DOWNTOWN_ALMATY,
    services: {
      RoomMap: (props) => <View testID="map" {...props} />,
      openSettings: jest.fn(),
      ...createPhotoServices(),
      ...services,
    },
    ...options,
  });
  const { server, clock } = device;
  const getServerTime = () => new Date(clock.now().getTime() + serverClockOffsetMs);

  server.addRoute('GET /rooms', () => ({ items: rooms, serverTime: getServerTime() }));
  server.addRoute('GET /rooms/:id', ({ params }) => ({
    room: { photos: [], ownReview: null, ownReportAt: null, ...rooms.find(({ id }) => id === params.id) },
    serverTime: getServerTime(),
  }));
  server.addRoute('GET /rooms/:id/reviews', () => ({ items: reviews, nextCursor: null }));
  server.addRoute('GET /me/rooms', () => ({ items: [] }));
  for (const path of ['', '/:id/status', '/:id/reviews', '/:id/photos']) {
    server.addRoute(`POST /rooms${path}`, () => ({ revision: 0 }));
  }
  return { ...device, getServerTime };
}

/** Does not wait for the control's handler, which may itself wait for a dialog. */
export async function pressControl(label) {
  fireEvent.press(await screen.findByLabelText(label));
}
