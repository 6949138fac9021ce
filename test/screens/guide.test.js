import { expect, inDays } from '../support/fixtures.js';
import { fetchLibraryItem, matchPrefix, withdrawAllRecipes } from '../support/guide.js';
import { tour } from '../support/tour.js';

tour('Guide tiles, search and articles', async ({ system, language, openPhone, stopAt }) => {
  const article = await fetchLibraryItem(system, 'articles', 'good-news-suyinshi');
  const phone = await openPhone({ guest: { dueDate: inDays(25) }, path: 'guide' });
  const { t } = phone;
  await expect(phone.button(new RegExp(t('checklists.template'))).first()).toBeVisible();
  await stopAt(phone, 'guide');

  await phone.searchbox(t('guide.search')).fill('бесик');
  await expect(phone.button(/^Бесікке салу/)).toBeVisible();
  await stopAt(phone, 'guide-search');
  await phone.button(t('common.clear')).click();

  await phone.button(t('guide.sections.news')).click();
  await expect(phone.heading(t('guide.sections.news'))).toBeVisible();
  await stopAt(phone, 'guide-news');
  await phone.button(t('common.back')).click();

  await phone.button(t('guide.sections.whenToCall')).click();
  await expect(phone.heading(/103/)).toBeVisible();
  await stopAt(phone, 'guide-when-to-call');
  await phone.button(t('common.back')).click();

  await phone.button(t('guide.sections.traditions')).click();
  await expect(phone.text(t('guide.timely')).first()).toBeVisible();
  await stopAt(phone, 'guide-traditions');
  await phone.button(matchPrefix(article.title[language])).click();
  await expect(phone.heading(article.title[language])).toBeVisible();
  await stopAt(phone, 'guide-article');
});

tour('Guide recipes', async ({ system, language, openPhone, stopAt }) => {
  const recipe = await fetchLibraryItem(system, 'recipes', 'egg-potato-mash');
  const phone = await openPhone({ guest: { birthDate: inDays(-220) }, path: 'recipes' });
  const { t } = phone;
  await expect(phone.button(matchPrefix(recipe.title[language]))).toBeVisible();
  await stopAt(phone, 'guide-recipes');

  await phone.button(t('recipes.filters')).click();
  await phone.checkbox(t('recipes.allergens.milk')).click();
  await stopAt(phone, 'guide-recipe-filters');
  await phone.button(t('common.close')).click();

  await phone.button(matchPrefix(recipe.title[language])).click();
  await expect(phone.heading(t('recipes.ingredients'))).toBeVisible();
  await stopAt(phone, 'guide-recipe');

  await withdrawAllRecipes(system);
  await phone.open(`recipes/${recipe.key}`);
  await expect(phone.heading(t('guide.unavailableTitle'))).toBeVisible();
  await stopAt(phone, 'guide-unavailable');

  await phone.button(t('guide.goBack')).click();
  await phone.button(t('guide.sections.recipes')).click();
  await expect(phone.text(t('recipes.awaitingSignOff'))).toBeVisible();
  await stopAt(phone, 'guide-recipes-unsigned');
});

tour('Guide names', async ({ openPhone, stopAt }) => {
  const phone = await openPhone({ guest: {}, path: 'names' });
  const { t } = phone;
  await phone.checkbox(t('names.favourite', { name: 'Абай' })).click();
  await stopAt(phone, 'guide-names');

  await phone.button(/^Абай,/).click();
  await expect(phone.heading('Абай')).toBeVisible();
  await stopAt(phone, 'guide-name');
});

tour('Guide checklists', async ({ system, language, openPhone, stopAt }) => {
  const template = await fetchLibraryItem(system, 'checklist-templates', 'hospital-bag');
  const phone = await openPhone({ guest: { dueDate: inDays(50) }, path: 'checklists' });
  const { t } = phone;
  await phone.button(matchPrefix(template.title[language])).click();
  await expect(phone.heading(template.title[language])).toBeVisible();
  await stopAt(phone, 'guide-checklist-template');

  await phone.button(t('checklists.addTemplate')).click();
  await phone.checkbox(template.items[0][language]).click();
  await stopAt(phone, 'guide-checklist');

  await phone.button(t('checklists.editItem', { text: template.items[1][language] })).click();
  await expect(phone.button(t('common.save'))).toBeInViewport();
  await stopAt(phone, 'guide-checklist-item');
  await phone.button(t('common.delete')).click();
  await expect(phone.button(t('common.undo'))).toBeVisible();
  await stopAt(phone, 'guide-checklist-undo');

  await phone.button(t('common.back')).click();
  await expect(phone.heading(t('checklists.mine'))).toBeVisible();
  await stopAt(phone, 'guide-checklists');
});
