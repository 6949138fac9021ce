import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { runExpo } from '../../dev/expo.js';

const BUILD = fileURLToPath(new URL('../../dev/app/dist', import.meta.url));

/** Exports a production build of the dev entry for the browser. `minify` adds about half to an uncached build. */
export async function buildWebApp({ minify }) {
  // Metro's default on two cores is one worker.
  const args = ['export', '--platform', 'web', '--max-workers', availableParallelism()];
  if (!minify) args.push('--no-minify');
  const expo = runExpo(args, { silent: true, env: { NODE_ENV: 'production' } });
  const [[code], ...output] = await Promise.all([once(expo, 'exit'), text(expo.stdout), text(expo.stderr)]);
  if (code !== 0) throw new Error(`The app did not build:\n${output.join('\n')}`);
}

export async function serveWebApp() {
  const server = express()
    .get('/blank', (request, response) => response.send('<!doctype html>'))
    .use(express.static(BUILD))
    .use((request, response) => response.sendFile('index.html', { root: BUILD }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close().closeAllConnections() };
}
