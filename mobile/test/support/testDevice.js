import { randomUUID } from 'node:crypto';
import { applyChanges, emptySnapshot, Refusal } from '@botam/domain';
import { createLocalPush } from '../../../dev/app/standIns/localPush.js';
import { storedOnPhone } from '../../../dev/phoneState.js';
import { createStageChanges } from '../../../dev/stageChanges.js';
import { createTestClock } from '../../../dev/standIns/testClock.js';
import { openCore } from '../../src/services/core.js';
import { addAccountRoutes, addLibraryRoutes } from './fixtureRoutes.js';
import { createFixtureServer } from './fixtureServer.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createSocketEmitter } from './socketEmitter.js';

export { inDays, TODAY } from '../../../dev/standIns/testClock.js';

export const USER_EMAIL = 'user@botam.test';

function createLocationService(position) {
  return {
    permission: async () => (position ? 'granted' : 'denied'),
    async current() {
      if (!position) throw new Refusal('location_denied');
      return position;
    },
  };
}

/**
 * Creates the `services` of one phone, and the fixture `server` and `sockets` behind them. Options:
 *
 * - `user` or `guest`: stage and profile fields (see `createStageChanges`) of an onboarded phone. `user` may also
 *   hold `role`, `banned` and `banReason`. With neither, the app is freshly installed;
 * - `language`, `online`, `position` (grants the location) and `pushAnswer`;
 * - `library`: content kinds to serve instead of the starter content;
 * - `services`: replacements for any of the services.
 */
export function createTestDevice(options = {}) {
  const { user, guest, language = 'ru', online = true } = options;
  const clock = createTestClock();
  const server = createFixtureServer();
  const sockets = createSocketEmitter();
  const accounts = addAccountRoutes(server);
  const library = addLibraryRoutes(server, options.library);
  const networkListeners = new Set();

  let account;
  let storedValues;
  if (user) {
    const { role = 'mother', banned = false, banReason = null, ...details } = user;
    const profile = { language, role, banned, banReason };
    account = accounts.createAccount(USER_EMAIL, createStageChanges(details, clock.now()), profile);
    storedValues = storedOnPhone(account.snapshot, accounts.createToken(account));
  } else if (guest) {
    storedValues = storedOnPhone(applyChanges(emptySnapshot({ language }), createStageChanges(guest, clock.now())));
  }

  function setOnline(isOnline) {
    server.setOnline(isOnline);
    sockets.setOnline(isOnline);
    for (const listener of networkListeners) listener(isOnline);
  }
  setOnline(online);

  const services = {
    apiUrl: 'http://botam.test',
    supportEmail: 'support@botam.test',
    version: '1.0.0',
    language,
    clock,
    newId: randomUUID,
    storage: createMemoryStorage(storedValues),
    httpAdapter: server.httpAdapter,
    connectSocket: sockets.connectSocket,
    network: {
      onChange(listener) {
        networkListeners.add(listener);
        return () => networkListeners.delete(listener);
      },
    },
    location: createLocationService(options.position),
    documents: { sharePdf: jest.fn(async () => {}) },
    push: createLocalPush({ clock, answer: options.pushAnswer }),
    crashReports: { record: jest.fn() },
    ...options.services,
  };

  return { services, server, sockets, accounts, account, library, clock, setOnline };
}

const openCores = [];
afterEach(() => {
  for (const core of openCores.splice(0)) core.close();
});

/** Starts the app's core without screens. Call it again with the same `device` to simulate a restart. */
export async function startCore(device) {
  const core = await openCore(device.services);
  openCores.push(core);
  core.wake();
  return core;
}
