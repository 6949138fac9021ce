import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const VITE_CLI = path.resolve(require.resolve('vite/package.json'), '..', require('vite/package.json').bin.vite);

// Vite runs in a child process because it sets NODE_ENV to "production", which Expo would inherit from this one.
const runViteBuild = (...args) =>
  fork(VITE_CLI, ['build', '--logLevel', 'warn', ...args], {
    cwd: new URL('../console', import.meta.url),
    execArgv: [],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });

/** Builds the console into console/dist, which the server serves at /console/. */
export async function buildConsole() {
  const [exitCode] = await once(runViteBuild(), 'exit');
  if (exitCode !== 0) throw new Error(`vite build exited with code ${exitCode}`);
}

/** Builds the console, then rebuilds it on every source change until this process exits. */
export async function watchConsole() {
  await buildConsole();
  const watcher = runViteBuild('--watch', '--sourcemap', '--no-emptyOutDir');
  process.on('exit', () => watcher.kill());
}
