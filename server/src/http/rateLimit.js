import { Refusal } from '@botam/domain';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import sql from 'sql-template-tag';

export const perHour = (name, points) => ({ name, points, duration: 3600 });
export const perDay = (name, points) => ({ name, points, duration: 86_400 });

/** Counts one use of `limit` by `key`, and refuses past it. Inside a transaction, a refused write costs nothing. */
export async function spend(db, { name, points, duration }, key) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.client,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration,
  });
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    throw new Refusal('rate_limited', { retryAfter: Math.ceil(outcome.msBeforeNext / 1000) });
  }
}

// The limiter keeps time by the system clock, not by the one that is handed in.
export const deleteLapsedLimits = (db) => db.run(sql`delete from rate_limits where expire < ${Date.now()}`);
