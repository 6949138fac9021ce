import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it opens a page with less CPU time than the full browser.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findExecutable() {
  const directories = process.env.PATH.split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(
    existsSync,
  );
}

const executablePath = process.env.CHROMIUM_PATH || findExecutable();
if (!executablePath) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to it.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };
