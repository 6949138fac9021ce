import { promisify } from 'node:util';
import express from 'express';
import { admit } from './access.js';
import { spend } from './rateLimit.js';
import { runInTransaction } from './transaction.js';
import { validate } from './validate.js';
import { applyOnce, writeIdOf } from './writes.js';

const jsonBody = express.json({ limit: '512kb' });

/**
 * Turns a route's description into an Express handler. A route has:
 *
 * - `method`, `path` and `access` (see access.js);
 * - `params`, `query` and `body`: schemas, whose results the handler gets under the same names;
 * - `receive`: middleware that reads the body, where it is not JSON. It runs after the access check;
 * - `limit`: a rate limit per user;
 * - `queued`: the outbox sends it. It needs an Idempotency-Key, is applied once, and returns `{ revision }`;
 * - `transaction: false`: a write that must not be one transaction, as every other write is;
 * - `prepare(context)`: slow work to do before the transaction opens. Its result is `context.prepared`;
 * - `handle(context)`: returns the JSON body, nothing for a 204, or a function that writes the response itself.
 *
 * The context holds the server's services, `user`, `now`, `request`, and `afterCommit(effect)` and
 * `afterRollback(effect)` for what lies outside the database, such as a socket event or a file. A handler runs again
 * after a deadlock, so it must have no other side effects.
 */
export function endpoint(route, services) {
  const isWrite = route.method !== 'get';
  const receive = promisify(route.receive ?? jsonBody);

  async function callHandler(context) {
    if (route.limit) await spend(context.db, route.limit, context.user.id);
    return route.handle(context);
  }

  async function runWrite(context) {
    const writeId = route.queued && writeIdOf(context.request);
    const prepared = await route.prepare?.(context);

    return runInTransaction({ prepared, ...context }, (writeContext) => {
      if (!writeId) return callHandler(writeContext);
      const { db, user } = writeContext;
      return applyOnce(db, user.id, writeId, (revision) => callHandler({ revision, ...writeContext }));
    });
  }

  return async (request, response) => {
    // In each context, new keys precede the spread. Otherwise V8 allocates hidden classes for every request.
    const context = { request, now: services.clock.now(), ...services };
    context.user = await admit(route.access, request.headers.authorization, context);
    if (isWrite) await receive(request, response);
    for (const part of ['params', 'query', 'body']) {
      if (route[part]) context[part] = validate(route[part], request[part]);
    }

    const reply = await (isWrite && route.transaction !== false ? runWrite(context) : callHandler(context));
    if (typeof reply === 'function') await reply(response);
    else if (reply === undefined) response.status(204).end();
    else response.set('Cache-Control', 'no-store').json(reply);
  };
}
