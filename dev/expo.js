import { fork } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs Expo's command line on the dev entry. Nothing here needs an Expo account or its servers. */
export const runExpo = (args, { env, ...options } = {}) =>
  fork(createRequire(import.meta.url).resolve('expo/bin/cli'), args, {
    cwd: new URL('app', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    execArgv: [],
    ...options,
  });
