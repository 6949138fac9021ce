import { Refusal } from '@botam/domain';
import { Piscina } from 'piscina';

const pool = new Piscina({
  filename: new URL('./parseWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
});

/** Runs `parseImportFile` in a worker thread, so that a large file does not delay the app's requests. */
export async function parseInWorker(bytes) {
  const { file, refusal } = await pool.run(bytes);
  if (refusal) throw new Refusal(refusal.code, refusal.details);
  return file;
}
