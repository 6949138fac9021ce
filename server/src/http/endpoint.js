import { promisify } from 'node:util';
import express from 'express';
import { admit } from './access.js';
import { spend } from './rateLimit.js';
import { validate } from './validate.js';
import { applyOnce, writeIdOf } from './writes.js';

const jsonBody = express.json({ limit: '512kb' });

/**
 * Turns a route's description into an Express handler. A route has:
 *
 * - `method`, `path` and `access` (see access.js);
 * - `params`, `query` and `body`: schemas, whose results the handler gets under the same names;
 * - `receive`: middleware that reads the body, where it is not JSON. It runs only for those who are let in;
 * - `limit`: a rate limit per user;
 * - `queued`: the outbox sends it. It needs an Idempotency-Key, is applied once, and answers `{ revision }`;
 * - `transaction: false`: a write that must not be one transaction, as every other write is;
 * - `prepare(context)`: slow work to do before the transaction opens. Its result is `context.prepared`;
 * - `handle(context)`: gives the JSON reply, nothing for a 204, or a function that writes the response itself.
 *
 * The context holds the server's services, `user`, `now`, `request`, and `afterCommit(effect)` and
 * `afterRollback(effect)` for what lies outside the database, such as a socket event or a file.
 */
export function endpoint(route, services) {
  const isWrite = route.method !== 'get';
  const receive = promisify(route.receive ?? jsonBody);

  async function run(context) {
    if (route.limit) await spend(context.db, route.limit, context.user.id);
    return route.handle(context);
  }

  async function runInTransaction(context) {
    const writeId = route.queued && writeIdOf(context.request);
    const prepared = await route.prepare?.(context);
    const [onCommit, onRollback] = [[], []];
    const afterCommit = (effect) => onCommit.push(effect);
    const afterRollback = (effect) => onRollback.push(effect);

    const reply = await services.db.transaction(async (db) => {
      const work = (revision) => run({ ...context, db, prepared, revision, afterCommit, afterRollback });
      try {
        return await (writeId ? applyOnce(db, context.user.id, writeId, work) : work());
      } catch (error) {
        // Not for a failed commit: when a connection breaks there, the write may well have been applied.
        await settle(onRollback, services.log);
        throw error;
      }
    });
    await settle(onCommit, services.log);
    return reply;
  }

  return async (request, response) => {
    const context = { ...services, request, now: services.clock.now() };
    context.user = await admit(route.access, request.headers.authorization, context);
    if (isWrite) await receive(request, response);
    for (const part of ['params', 'query', 'body']) {
      if (route[part]) context[part] = validate(route[part], request[part]);
    }

    const reply = await (isWrite && route.transaction !== false ? runInTransaction(context) : run(context));
    if (typeof reply === 'function') await reply(response);
    else if (reply === undefined) response.status(204).end();
    else response.set('Cache-Control', 'no-store').json(reply);
  };
}

/** The write's fate is sealed by now, so an effect that fails must not change the reply. */
async function settle(effects, log) {
  for (const effect of effects) {
    try {
      await effect();
    } catch (error) {
      log.error({ error }, 'an effect of a write failed');
    }
  }
}
