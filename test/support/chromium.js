import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)))
  .find(existsSync);

const executablePath = process.env.CHROMIUM_PATH || onPath;
if (!executablePath) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to it.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };
