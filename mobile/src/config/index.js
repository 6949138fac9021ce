import Constants from 'expo-constants';

/** The build's settings, which app.config.js takes from the environment. */
export const config = { ...Constants.expoConfig?.extra, version: Constants.expoConfig?.version };
