import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.js';

export default defineConfig({
  globalSetup: './test/support/prepare.js',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testDir: 'test/flows' },
    // Both walk the same tours: the first checks every screen, the second photographs it.
    { name: 'screens', testDir: 'test/screens' },
    { name: 'screenshots', testDir: 'test/screens', timeout: 300_000 },
  ],
});
