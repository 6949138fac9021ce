import { SESSION_KEY } from '@botam/console/src/auth/session.js';
import kazakhAdminMessages from '@botam/console/src/i18n/kk/reactAdmin.js';
import { MESSAGES } from '@botam/console/src/i18n/messages.js';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import russianAdminModule from 'ra-language-russian';
import { expectAccessible } from './accessibility.js';
import { test as base, expect } from './fixtures.js';

export { expect };

// Node loads the CommonJS build of ra-language-russian, whose messages are under `default`.
const ADMIN_MESSAGES = { kk: kazakhAdminMessages, ru: russianAdminModule.default };
// Chromium logs this for every response with an error status.
const NETWORK_ERROR = /^Failed to load resource/;
const ROLES = ['button', 'checkbox', 'combobox', 'dialog', 'heading', 'link', 'option', 'radio', 'searchbox', 'tab'];
const UNTRANSLATED = new RegExp(
  `\\b(?:ra|${Object.keys(MESSAGES.ru).join('|')})\\.[a-z]\\w{3,}|%\\{|pagination|undefined|NaN|\\[object`,
);

function createTranslate(language) {
  return polyglotI18nProvider(() => ({ ...ADMIN_MESSAGES[language], ...MESSAGES[language] }), language).translate;
}

/** Opens the route `path` in a new page of `tabOptions.context`. The page's errors go to `tabOptions.errors`. */
async function openTab(tabOptions, path) {
  const { context, system, language, errors } = tabOptions;
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR.test(message.text())) errors.push(message.text());
  });

  const open = (route) => page.goto(`${system.url}/console/#/${route}`);
  await open(path);

  const createLocator = (role) => (name) => page.getByRole(role, { name, exact: true });
  return {
    page,
    errors,
    language,
    open,
    openTab: (route = '') => openTab(tabOptions, route),
    t: createTranslate(language),
    ...Object.fromEntries(ROLES.map((role) => [role, createLocator(role)])),
    field: createLocator('textbox'),
    text: (text) => page.getByText(text).filter({ visible: true }),
  };
}

/** Opens the console at the route `path` in a new browser context, signed in as `person` when one is given. */
async function openConsole({ browser, system }, { person, path = '', language = 'ru', context: contextOptions } = {}) {
  const session = person && JSON.stringify({ token: person.token, id: person.id, email: person.email });
  const localStorage = session ? [{ name: SESSION_KEY, value: session }] : [];
  const context = await browser.newContext({
    viewport: { width: 1440, height: 900 },
    locale: `${language}-KZ`,
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: system.url, localStorage }] },
    ...contextOptions,
  });
  return openTab({ context, system, language, errors: [] }, path);
}

/** Signs in on the Russian sign-in page, with the code that arrives in the system's inbox. */
export async function signIn(browser, { inbox }, email) {
  await browser.field('Электронная почта').fill(email);
  await browser.button('Получить код').click();
  await expect(browser.field('Код из письма')).toBeVisible();
  await browser.field('Код из письма').fill(inbox.messages[0].code);
  await browser.button('Войти').click();
}

/** Adds `openConsole(options)` to the fixtures. A test fails if a console page logs an error or violates the CSP. */
export const test = base.extend({
  async openConsole({ browser, system }, provide) {
    const consoles = [];
    await provide(async (options) => {
      const opened = await openConsole({ browser, system }, options);
      consoles.push(opened);
      return opened;
    });
    await Promise.all(consoles.map(({ page }) => page.context().close()));
    expect(
      consoles.flatMap(({ errors }) => errors),
      'browser errors',
    ).toEqual([]);
  },
});

async function checkPage({ page }, name) {
  await expectAccessible(page, name);
  expect.soft(await page.locator('body').ariaSnapshot(), `texts of ${name}`).not.toMatch(UNTRANSLATED);
}

async function capturePage({ page, language }, name) {
  await expectAccessible(page, name);
  await page.screenshot({ path: `screenshots/${name}.${language}.png`, caret: 'initial' });
}

/** The console's counterpart of `tour`. `openConsole` signs in as `editor` unless it is given `person: null`. */
export function tourConsole(title, visitPages) {
  test(title, async ({ system, openConsole: open, tourLanguage: language }, { project }) => {
    const editor = await system.person({ role: 'editor', email: 'asel@botam.test' });
    const context = { colorScheme: language === 'kk' ? 'dark' : 'light' };
    await visitPages({
      language,
      system,
      editor,
      openConsole: (options) => open({ person: editor, language, context, ...options }),
      stopAt: project.name === 'screenshots' ? capturePage : checkPage,
    });
  });
}
