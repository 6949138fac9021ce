import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../console/dist', import.meta.url));
// Must equal `html.cspNonce` in console/vite.config.js.
const NONCE_PLACEHOLDER = '__CSP_NONCE__';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'", (request, response) => `'nonce-${response.locals.nonce}'`],
      imgSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'"],
      connectSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

function generateNonce(request, response, next) {
  response.locals.nonce = randomBytes(16).toString('base64');
  next();
}

async function sendPage(request, response) {
  const pageFile = path.join(BUILD_DIRECTORY, 'index.html');
  if (!existsSync(pageFile)) {
    response.status(503).type('text').send('The console is not built. Run "npm run build -w console".');
    return;
  }
  const html = await readFile(pageFile, 'utf8');
  response.set('Cache-Control', 'no-store').send(html.replaceAll(NONCE_PLACEHOLDER, response.locals.nonce));
}

/** Serves the output of `npm run build -w console` at /console/. The console routes by URL fragment. */
export function mountConsole(app) {
  const router = express.Router();
  router.use(generateNonce, setSecurityHeaders);
  router.get(['/', '/index.html'], sendPage);
  // Vite puts a content hash in the name of every asset.
  router.use(
    '/assets',
    compression(),
    express.static(path.join(BUILD_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }),
  );
  router.use(express.static(BUILD_DIRECTORY));
  app.use('/console', router);
}
