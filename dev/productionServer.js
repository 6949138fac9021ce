import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export async function waitForServerUrl(child) {
  for await (const line of createInterface(child.stdout)) {
    const url = /listening on ([^"]+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('server/index.js exited before listening');
}

/** Runs `server/index.js` with `settings` as its environment. `stop(signal)` resolves to the exit code. */
export async function startProductionServer(settings) {
  const child = spawn(process.execPath, ['server/index.js'], {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      APP_SECRET: 's'.repeat(32),
      MAIL_FROM: 'hello@botam.test',
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exited = once(child, 'exit').finally(() => process.off('exit', killChild));
  const url = await waitForServerUrl(child);
  child.stdout.resume();

  return {
    url,
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
