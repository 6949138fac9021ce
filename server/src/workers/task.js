import { Refusal } from '@botam/domain';

/** Wraps `task` for pool.js. A thrown Refusal would lose its class between threads, so it is returned as data. */
export function defineWorkerTask(task) {
  return async (input) => {
    try {
      return { result: await task(input) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { refusal: { code: error.code, details: error.details } };
    }
  };
}
