import { Refusal } from '@botam/domain';
import { Piscina } from 'piscina';

const MAX_QUEUED_TASKS = 20;
// Includes the wait in the queue. A worker that exceeds it is terminated, so one input cannot block the pool.
const TASK_TIMEOUT_MS = 100_000;
// An idle worker exits, because WebAssembly memory, such as the HEIC decoder's, never shrinks.
const IDLE_TIMEOUT_MS = 30_000;

/**
 * Returns a function that runs the default export of `workerUrl` in a worker thread, so that a large input does not
 * delay other requests. That export must come from `defineWorkerTask`.
 */
export function createWorkerRunner(workerUrl, { maxThreads }) {
  const pool = new Piscina({ filename: workerUrl.href, minThreads: 0, maxThreads, idleTimeout: IDLE_TIMEOUT_MS });

  return async (input) => {
    if (pool.queueSize >= MAX_QUEUED_TASKS) throw new Refusal('rate_limited', { retryAfter: 10 });
    const { result, refusal } = await pool.run(input, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    if (refusal) throw new Refusal(refusal.code, refusal.details);
    return result;
  };
}
