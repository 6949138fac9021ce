import { portableServices } from '@botam/mobile/platform/portable.js';
import { config } from '@botam/mobile/src/config/index.js';
import { v4 as newId } from 'uuid';
import { documents, location, network } from './standIns/browser.js';
import { DatePicker } from './standIns/DatePicker.js';
import { createLocalPush } from './standIns/localPush.js';
import PullToRefresh from './standIns/PullToRefresh.js';
import { roomServices } from './standIns/rooms/index.js';

// Browser tests set these before the page loads, and may move the clock later.
const overrides = (globalThis.botamDev ??= {});
const clock = { now: () => new Date(Date.now() + (overrides.clockOffset ?? 0)) };

export const services = {
  ...portableServices,
  ...roomServices,
  apiUrl: overrides.apiUrl ?? `http://${window.location.hostname}:4000`,
  supportEmail: 'support@botam.test',
  version: config.version,
  clock,
  newId,
  network,
  location,
  documents,
  push: createLocalPush({ clock, memory: window.localStorage, answer: overrides.pushAnswer }),
  crashReports: { record: (error) => console.error('Crash report:', error) },
  DatePicker: (props) => <DatePicker {...props} />,
  RefreshControl: PullToRefresh,
};

overrides.push = services.push;
