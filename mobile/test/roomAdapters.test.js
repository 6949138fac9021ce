import './support/renderSetup.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { ThemeProvider } from 'react-native-paper';
import { GoogleRoomMap } from '../platform/rooms/GoogleRoomMap.js';
import { roomServices } from '../platform/rooms/index.js';
import { DARK_MAP_STYLE } from '../platform/rooms/mapStyles.js';
import { THEME } from '../src/constants/theme.js';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="map" {...props} />,
    Marker: (props) => <View testID="marker" {...props} />,
    PROVIDER_GOOGLE: 'google',
  };
});

const { photoPicker, photoStore } = roomServices;

describe('map', () => {
  function renderMap(props) {
    const camera = { centre: { lat: 43.24, lng: 76.93 }, spanDegrees: 0.06 };
    render(
      <ThemeProvider theme={THEME.dark}>
        <GoogleRoomMap camera={camera} pins={[]} {...props} />
      </ThemeProvider>,
    );
    return screen.getByTestId('map');
  }

  test('is null in a build without a map key', () => expect(roomServices.RoomMap).toBeNull());

  test('uses Google Maps with the warm style in the dark theme', () => {
    expect(renderMap().props).toMatchObject({ provider: 'google', customMapStyle: DARK_MAP_STYLE });
  });

  test('draws a pin as a marker without a custom view', () => {
    renderMap({ pins: [{ id: 'room', lat: 43.2, lng: 76.9, label: 'MEGA', tone: 'green' }] });
    expect(screen.getByTestId('marker')).toBeEmptyElement();
    expect(screen.getByTestId('marker')).toHaveProp('pinColor', THEME.light.colors.green);
  });

  test.each(['press', 'poiClick'])('reports the position of a %s event', (eventName) => {
    const onPress = jest.fn();
    fireEvent(renderMap({ onPress }), eventName, { nativeEvent: { coordinate: { latitude: 43.2, longitude: 76.9 } } });
    expect(onPress).toHaveBeenCalledWith({ lat: 43.2, lng: 76.9 });
  });
});

describe('photo picker', () => {
  test('rejects with camera_denied without the camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
  });

  test('rejects with camera_denied when Android 9 is refused the storage permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
  });

  test('returns no URIs when the user cancels', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.selectPhotos(5)).toEqual([]);
  });

  test('recovers a pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg' }] });
    expect(await photoPicker.recoverPhotos()).toEqual(['file:///a.jpg']);
  });
});

describe('photo store', () => {
  function mockDecodedPhoto(size = { width: 4000, height: 3000 }) {
    const output = new File(Paths.cache, 'shrunk.jpg');
    output.create({ overwrite: true });
    const image = { ...size, saveAsync: async () => ({ uri: output.uri }), release() {} };
    const context = { resize: jest.fn(() => context), renderAsync: async () => image, release() {} };
    ImageManipulator.manipulate = () => context;
    return context;
  }

  test.each([
    [4000, 3000, { width: 1600 }],
    [3000, 4000, { height: 1600 }],
    [800, 600, { width: 800 }],
  ])('resizes %i × %i to %j', async (width, height, expected) => {
    const { resize } = mockDecodedPhoto({ width, height });
    await photoStore.savePhoto('file:///picked.heic');
    expect(resize).toHaveBeenCalledWith(expected);
  });

  test('uploads its own copy in the document directory as image/jpeg', async () => {
    mockDecodedPhoto();
    const { uri, type } = await photoStore.getUploadPart(await photoStore.savePhoto('file:///picked.heic'));
    expect(uri).toContain(Paths.document.uri);
    expect(type).toBe('image/jpeg');
  });

  test('has no upload part for a removed photo', async () => {
    mockDecodedPhoto();
    const key = await photoStore.savePhoto('file:///picked.jpg');
    await photoStore.removePhoto(key);
    expect(await photoStore.getUploadPart(key)).toBeNull();
  });

  test('rejects with photo_unreadable when decoding fails', async () => {
    mockDecodedPhoto().renderAsync = () => Promise.reject(new Error('Could not load the image'));
    await expect(photoStore.savePhoto('file:///broken.jpg')).rejects.toMatchObject({ code: 'photo_unreadable' });
  });
});
