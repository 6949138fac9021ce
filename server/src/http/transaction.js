const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

/** The transaction's outcome is final by now, so a failing effect is logged and does not change the response. */
async function runEffects(effects, log) {
  for (const effect of effects) {
    try {
      await effect();
    } catch (error) {
      log.error({ error }, 'an effect of a write failed');
    }
  }
}

async function attemptTransaction(context, handle) {
  const commitEffects = [];
  const rollbackEffects = [];
  const afterCommit = (effect) => commitEffects.push(effect);
  const afterRollback = (effect) => rollbackEffects.push(effect);

  const result = await context.db.transaction(async (db) => {
    try {
      return await handle({ afterCommit, afterRollback, ...context, db });
    } catch (error) {
      // Not reached for a failed commit: if the connection breaks there, the write may have been applied.
      await runEffects(rollbackEffects, context.log);
      throw error;
    }
  });
  await runEffects(commitEffects, context.log);
  return result;
}

/**
 * Calls `handle(context)` in a transaction, and again if PostgreSQL aborts it to resolve a deadlock. Lock order cannot
 * prevent every deadlock, because deleting an account cascades to rows that other users' writes lock.
 */
export async function runInTransaction(context, handle) {
  for (let attempt = 1; attempt < MAX_ATTEMPTS; attempt += 1) {
    try {
      return await attemptTransaction(context, handle);
    } catch (error) {
      if (error.code !== DEADLOCK_DETECTED) throw error;
    }
  }
  return attemptTransaction(context, handle);
}
