import { test as base, expect } from '@playwright/test';
import { startTestSystem } from '../../dev/testSystem.js';
import { createPagePool } from './pagePool.js';
import { openPhone } from './phone.js';
import { serveWebApp } from './webBuild.js';

export { inDays, TODAY } from '../../dev/standIns/testClock.js';
export { expect };

/** Each test has a `system` of its own, with the library published, and opens phones on it with `openPhone`. */
export const test = base.extend({
  tourLanguage: ['kk', { option: true }],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const app = await serveWebApp();
      await provide(app.url);
      app.stop();
    },
    { scope: 'worker' },
  ],

  pagePool: [({ browser, appUrl }, provide) => provide(createPagePool(browser, appUrl)), { scope: 'worker' }],

  async system({ appUrl }, provide) {
    const system = await startTestSystem({ template: process.env.TEMPLATE_DATABASE, allowedOrigins: [appUrl] });
    await provide(system);
    await system.stop();
  },

  async openPhone({ pagePool, system, appUrl }, provide, { tags, project }) {
    // Preloading nearly doubles the CPU time of a start, so the other tests run without it.
    const preloadsTabs = project.name === 'screenshots' || tags.some((tag) => tag.startsWith('@acceptance'));
    const phones = [];
    await provide(async (options) => {
      const phone = await openPhone(
        { page: await pagePool.acquirePage(), system, appUrl },
        { preloadsTabs, ...options },
      );
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => pagePool.releasePage(page)));
    expect(
      phones.flatMap(({ errors }) => errors),
      'errors in the console',
    ).toEqual([]);
  },
});
