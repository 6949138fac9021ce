import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.js';

// A test page lives for a few seconds, so V8's optimizing compilers cost more CPU time than they save. A large
// young generation spares most of its garbage collections.
const V8_FLAGS = '--no-turbofan --no-maglev --min-semi-space-size=64 --max-semi-space-size=64';
const args = [...launchOptions.args, `--js-flags=${V8_FLAGS}`];

export default defineConfig({
  globalSetup: './test/support/prepare.js',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  retries: 0,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: { ...launchOptions, args }, actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testDir: 'test/flows' },
    // Most flows run in Russian, so the tours are checked in Kazakh.
    { name: 'screens', testDir: 'test/screens', use: { tourLanguage: 'kk' } },
    { name: 'screenshots', testDir: 'test/screens', timeout: 300_000, use: { tourLanguage: 'kk' } },
    { name: 'screenshots', testDir: 'test/screens', timeout: 300_000, use: { tourLanguage: 'ru' } },
  ],
});
