import { expect, tourConsole } from '../support/console.js';

tourConsole('Console sign-in and home page', async ({ system, editor, openConsole, stopAt }) => {
  const browser = await openConsole({ person: null });
  const { t } = browser;
  await browser.field(t('signIn.email')).fill(editor.email);
  await stopAt(browser, 'console-sign-in');

  await browser.button(t('signIn.getCode')).click();
  await expect(browser.field(t('signIn.code'))).toBeVisible();
  await stopAt(browser, 'console-sign-in-code');

  await browser.field(t('signIn.code')).fill(system.inbox.messages[0].code);
  await browser.button(t('ra.auth.sign_in')).click();
  await expect(browser.heading(t('home.title'))).toBeVisible();
  await stopAt(browser, 'console-home');
});
