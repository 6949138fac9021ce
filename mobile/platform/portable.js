import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { io } from 'socket.io-client';

/** The services that work alike on a phone and in a browser. */
export const portableServices = {
  language: getLocales()[0].languageCode === 'kk' ? 'kk' : 'ru',
  storage: AsyncStorage,
  connectSocket: io,
};
