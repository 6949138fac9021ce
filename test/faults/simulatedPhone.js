import { randomUUID } from 'node:crypto';
import { openCore } from '@botam/mobile/src/services/core.js';
import { createMemoryStorage } from '@botam/mobile/test/support/memoryStorage.js';
import axios from 'axios';
import { io } from 'socket.io-client';
import { createLocalPush } from '../../dev/app/standIns/localPush.js';
import { JPEG_BYTES } from '../system/support/populatedDatabase.js';

const RESPONSE_LOSS_RATE = 0.08;
const SERVER_ERROR_RATE = 0.04;

const sendOverHttp = axios.getAdapter('http');

/** A killed process never resumes, so its pending calls never settle. */
const suspendForever = () => new Promise(() => {});

/** Returns `operations` wrapped so that they neither start nor return once `run.isKilled` is set. */
function stopWhenKilled(operations, run) {
  const wrap =
    (operation) =>
    async (...args) => {
      if (run.isKilled) await suspendForever();
      return operation(...args).finally(() => (run.isKilled ? suspendForever() : undefined));
    };
  return Object.fromEntries(Object.entries(operations).map(([name, operation]) => [name, wrap(operation)]));
}

/** Runs the app's real core on a storage that outlives it, with a network that loses responses and returns 500s. */
export async function createSimulatedPhone({ apiUrl, random, faultCounts, crashReports }) {
  const { getItem, multiGet, multiSet, multiRemove, removeItem, getAllKeys } = createMemoryStorage();
  const clock = { now: () => new Date() };
  let run;

  async function httpAdapter(config) {
    if (random() < SERVER_ERROR_RATE) {
      faultCounts.serverErrors += 1;
      return { status: 500, headers: {}, data: { error: { code: 'internal' } }, config };
    }
    const response = await sendOverHttp({ ...config, proxy: false });
    if (random() < RESPONSE_LOSS_RATE) {
      faultCounts.lostResponses += 1;
      throw new Error('The response was lost');
    }
    return response;
  }

  const phone = {
    async start() {
      run = { isKilled: false };
      phone.core = await openCore({
        apiUrl,
        clock,
        crashReports,
        language: 'ru',
        newId: randomUUID,
        connectSocket: io,
        network: { onChange: () => () => {} },
        push: createLocalPush({ clock }),
        photoStore: { getUploadPart: async () => new Blob([JPEG_BYTES]), removePhoto: async () => {} },
        storage: stopWhenKilled({ getItem, multiGet, multiSet, multiRemove, removeItem, getAllKeys }, run),
        ...stopWhenKilled({ httpAdapter }, run),
      });
      phone.core.wake();
    },

    kill() {
      run.isKilled = true;
      phone.core.close();
    },

    async restart() {
      faultCounts.appRestarts += 1;
      phone.kill();
      await phone.start();
    },

    getAccount: () => phone.core.session.getState().account,
  };
  await phone.start();
  return phone;
}
