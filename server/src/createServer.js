import { once } from 'node:events';
import { Refusal } from '@botam/domain';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { FEATURES } from './features.js';
import { endpoint } from './http/endpoint.js';
import { replyWithError } from './http/errors.js';
import { createHttpServer, trackConnections } from './http/httpServer.js';
import { createRealtime } from './realtime/createRealtime.js';

/**
 * The whole server, on what is handed in: `db`, `mail.send({ to, subject, text })`, `sms.send({ to, text })` or null,
 * `photos` (see adapters/photoFolder.js), `clock.now()` and `log`. Pages at `allowedOrigins` may call it too.
 */
export function createServer({ db, mail, sms, photos, clock, log, secret, allowedOrigins = [], trustedProxies = [] }) {
  const app = express();
  const httpServer = createHttpServer(app);
  const closeIdleConnections = trackConnections(httpServer);
  const realtime = createRealtime(httpServer, { db, clock, log, features: FEATURES });
  const services = { db, mail, sms, photos, clock, log, secret, realtime, features: FEATURES };

  app.disable('x-powered-by').disable('etag').set('trust proxy', trustedProxies);
  // The rest of helmet's headers govern pages, and the console sets them for its own.
  app.use(helmet.noSniff(), helmet.hsts());
  if (allowedOrigins.length > 0) app.use(cors({ origin: allowedOrigins, exposedHeaders: ['ETag'], maxAge: 600 }));

  for (const feature of FEATURES) {
    for (const route of feature.routes) app[route.method](`/api${route.path}`, endpoint(route, services));
    feature.mount?.(app);
  }
  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(replyWithError(log));

  return {
    /** Gives the address that it listens on. */
    async listen(port, host) {
      await once(httpServer.listen(port, host), 'listening');
      return `http://${host}:${httpServer.address().port}`;
    },

    async cleanUp() {
      for (const feature of FEATURES) await feature.cleanUp?.({ ...services, now: clock.now() });
    },

    /** Stops listening, and resolves once the requests in flight have their responses. */
    async close() {
      // A keep-alive connection becomes idle only after its last response.
      const timer = setInterval(closeIdleConnections, 50);
      await realtime.close();
      clearInterval(timer);
    },
  };
}
