const VIEWPORT = { width: 390, height: 844 };

/** Reuses pages between tests, because a new browser context has to start a renderer and compile the app again. */
export function createPagePool(browser, appUrl) {
  const idlePages = [];
  const blankUrl = `${appUrl}/blank`;

  async function createPage() {
    // The zone is far from Almaty, so that any use of the device's own zone shows.
    const context = await browser.newContext({
      viewport: VIEWPORT,
      timezoneId: 'America/Los_Angeles',
      reducedMotion: 'reduce',
    });
    const page = await context.newPage();
    await page.goto(blankUrl);
    return page;
  }

  async function resetPage(page) {
    const context = page.context();
    for (const popup of context.pages().filter((other) => other !== page)) await popup.close();
    await page.goto(blankUrl);
    for (const event of ['console', 'pageerror']) page.removeAllListeners(event);

    const session = await context.newCDPSession(page);
    await Promise.all([
      session.send('Storage.clearDataForOrigin', { origin: appUrl, storageTypes: 'local_storage,indexeddb' }),
      context.clearPermissions(),
      context.unrouteAll(),
      page.setViewportSize(VIEWPORT),
      page.emulateMedia({ colorScheme: 'light' }),
    ]);
    await session.detach();
  }

  return {
    /** Returns a blank page on the app's origin, with empty storage and no permissions. */
    acquirePage: async () => idlePages.pop() ?? createPage(),

    /** A test that changes its page irreversibly must close the page, which then is not reused. */
    async releasePage(page) {
      if (page.isClosed()) return;
      await resetPage(page);
      idlePages.push(page);
    },
  };
}
