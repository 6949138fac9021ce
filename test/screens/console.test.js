import { expect, tourConsole } from '../support/console.js';
import { clickAndConfirm, findContentItem, saveContentItem } from '../support/consoleContent.js';

tourConsole('Console sign-in, home page and lists', async ({ system, editor, openConsole, stopAt }) => {
  const { cards } = await editor.must.get('/console/overview');
  await editor.must.post(`/console/cards/${cards[20].id}/withdraw`);

  const browser = await openConsole({ person: null });
  const { t } = browser;
  await browser.field(t('signIn.email')).fill(editor.email);
  await stopAt(browser, 'console-sign-in');

  await browser.button(t('signIn.getCode')).click();
  await expect(browser.field(t('signIn.code'))).toBeVisible();
  await stopAt(browser, 'console-sign-in-code');

  await browser.field(t('signIn.code')).fill(system.inbox.messages[0].code);
  await browser.button(t('ra.auth.sign_in')).click();
  await expect(browser.heading(t('resources.cards.name'))).toBeVisible();
  await stopAt(browser, 'console-home');

  await editor.must.post('/console/articles', { data: {} });
  await browser.link(t('resources.articles.name')).click();
  await browser.checkbox(t('content.untitled')).check();
  await stopAt(browser, 'console-list');

  await clickAndConfirm(browser, t('editor.publish'));
  await expect(browser.text(t('list.refusalsLead'))).toBeVisible();
  await stopAt(browser, 'console-list-refusals');
});

tourConsole('Console editors', async ({ editor, openConsole, stopAt }) => {
  const SEARCHES = {
    recipes: 'плов',
    articles: 'Самочувствие малыша',
    names: 'Айлин',
    'checklist-templates': 'Документы',
    vaccines: 'pcv-2',
    'rule-sets': '2026.1',
  };
  const browser = await openConsole();
  const { t } = browser;

  for (const [kind, text] of Object.entries(SEARCHES)) {
    const item = await findContentItem(editor, kind, text);
    const title = (item.data.title ?? item.data.name)?.[browser.language] ?? t('ruleSets.title', item.data);
    await browser.open(item.route);
    await expect(browser.heading(title)).toBeVisible();
    await stopAt(browser, `console-${kind}`);
  }

  await browser.link(t('ruleSets.startNextYear', { year: 2027 })).click();
  await expect(browser.heading(t('resources.rule-sets.create'))).toBeVisible();
  await browser.field(t('ruleSets.parameters.indicators.mrp')).fill('4 700');
  await expect(browser.heading(t('history.showChanges'))).toBeVisible();
  await stopAt(browser, 'console-rule-set-next-year');

  await browser.open((await findContentItem(editor, 'recipes', SEARCHES.recipes)).route);
  await browser.button(t('signOff.replace')).click();
  await browser.button(t('signOff.submit')).click();
  await expect(browser.field(t('signOff.date'))).toHaveAccessibleDescription(t('fields.required'));
  await stopAt(browser, 'console-sign-off');
});

tourConsole('Console content check, conflict and history', async ({ system, editor, openConsole, stopAt }) => {
  const card = await findContentItem(editor, 'cards', 'изжога');
  const browser = await openConsole({ path: card.route });
  const { t } = browser;
  const label = t('editor.inLanguage.ru', { label: t('resources.cards.fields.action') });
  await browser.field(label).fill('Купите смесь Nutrilon заранее');
  await expect(browser.text(t('contentCheck.brand'))).toBeVisible();
  await expect(browser.page.getByRole('region', { name: t('preview.title') })).toContainText('Nutrilon');
  await stopAt(browser, 'console-cards');

  const colleague = await system.person({ role: 'editor', email: 'saule@botam.test' });
  await saveContentItem(colleague, card, { action: { ...card.data.action, ru: `${card.data.action.ru} на eGov` } });
  await browser.button(t('editor.save')).click();
  await expect(browser.button(t('conflict.merge'))).toBeVisible();
  await stopAt(browser, 'console-conflict');

  await browser.button(t('history.title')).click();
  await browser.button(t('history.showChanges')).first().click();
  await expect(browser.dialog(t('history.title')).getByRole('insertion')).toBeVisible();
  await stopAt(browser, 'console-history');
});
