import { randomUUID } from 'expo-crypto';
import { RefreshControl } from 'react-native';
import { config } from '../src/config/index.js';
import { crashReports } from './crashlytics.js';
import { DatePicker } from './DatePicker.js';
import { documents } from './documents.js';
import { location } from './location.js';
import { createNetwork } from './network.js';
import { push } from './notifications.js';
import { portableServices } from './portable.js';
import { roomServices } from './rooms/index.js';

export const services = {
  ...portableServices,
  ...roomServices,
  apiUrl: config.apiUrl,
  supportEmail: config.supportEmail,
  version: config.version,
  clock: { now: () => new Date() },
  newId: randomUUID,
  network: createNetwork(config.apiUrl),
  location,
  documents,
  push,
  crashReports,
  // With a named import inside a wrapper, the picker's modules run at its first render instead of before Today.
  DatePicker: (props) => <DatePicker {...props} />,
  RefreshControl,
};
