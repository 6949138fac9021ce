import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { apiUrl, supportEmail, mapPlatforms = [] } = Constants.expoConfig?.extra ?? {};

/** Build settings, which app.config.js reads from the environment. */
export const config = {
  apiUrl,
  supportEmail,
  version: Constants.expoConfig?.version,
  hasMapKey: mapPlatforms.includes(Platform.OS),
};
