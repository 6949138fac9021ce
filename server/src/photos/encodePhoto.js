import { Refusal } from '@botam/domain';
import { Piscina } from 'piscina';
// On glibc, sharp must be loaded by the main thread so that its libraries outlive the workers.
import 'sharp';

const MAX_CONCURRENT_PHOTOS = 2;
const MAX_QUEUED_PHOTOS = 20;
// Includes the wait in the queue. A worker that exceeds it is terminated, so one file cannot block the pool.
const TIMEOUT_MS = 100_000;

// An idle worker exits, because the HEIC decoder's WebAssembly memory never shrinks.
const pool = new Piscina({
  filename: new URL('./encodeWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: MAX_CONCURRENT_PHOTOS,
  idleTimeout: 30_000,
});

/** Returns the `{ full, thumbnail }` JPEGs of an uploaded JPEG or HEIC, encoded in a worker thread. */
export async function encodePhoto(bytes) {
  if (pool.queueSize >= MAX_QUEUED_PHOTOS) throw new Refusal('rate_limited', { retryAfter: 10 });

  const { images, errorCode } = await pool.run(bytes, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (errorCode) throw new Refusal(errorCode);
  return images;
}
