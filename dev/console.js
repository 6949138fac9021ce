import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const CONFIG = { root: fileURLToPath(new URL('../console', import.meta.url)), logLevel: 'warn' };

/** Builds the console into console/dist, which the server serves at /console/. */
export const buildConsole = () => build(CONFIG);

/** Rebuilds the console whenever a source file changes. Resolves after the first build. */
export async function watchConsole() {
  const watcher = await build({ ...CONFIG, build: { watch: {}, sourcemap: true } });
  await new Promise((resolve) => {
    watcher.on('event', ({ code }) => {
      if (code === 'END') resolve();
    });
  });
}
