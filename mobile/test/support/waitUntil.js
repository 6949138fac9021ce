const TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 5;

/** Retries `assertion` until it stops throwing. For tests of the core, which do not load React. */
export async function waitUntil(assertion) {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
