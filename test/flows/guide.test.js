import { LANGUAGES, patchRecord } from '@botam/domain';
import { expect, inDays, test } from '../support/fixtures.js';
import { fetchLibraryItem, matchPrefix, syncThenGoOffline, withdrawAllRecipes } from '../support/guide.js';

for (const language of LANGUAGES) {
  test.describe(`offline (${language})`, () => {
    const getItemButton = (phone, item) => phone.button(matchPrefix(item.title[language]));

    test('finds and opens a tradition after a restart, without a stage', async ({ system, openPhone }) => {
      const article = await fetchLibraryItem(system, 'articles', 'cradle-feast-besik-toi');
      const phone = await openPhone({ language, guest: {}, path: 'guide' });
      await syncThenGoOffline(phone);
      await phone.open('guide');

      await phone.searchbox(phone.t('guide.search')).pressSequentially('бесик');
      await getItemButton(phone, article).click();

      await expect(phone.heading(article.title[language])).toBeVisible();
    });

    test('opens an article from the traditions, the news and the name guides', async ({ system, openPhone }) => {
      const phone = await openPhone({ language, guest: { dueDate: inDays(50) }, path: 'guide' });
      await syncThenGoOffline(phone);
      const routes = [
        { labels: ['guide.sections.traditions'], key: 'good-news-suyinshi' },
        { labels: ['guide.sections.news'], key: 'child-allowances-2026' },
        { labels: ['guide.sections.names', 'names.guides'], key: 'name-in-documents' },
      ];

      for (const { labels, key } of routes) {
        const article = await fetchLibraryItem(system, 'articles', key);
        for (const label of labels) await phone.button(phone.t(label)).click();
        await getItemButton(phone, article).click();
        await expect(phone.heading(article.title[language])).toBeVisible();
        await phone.tab(phone.t('tabs.guide')).click();
      }
    });

    test("filters recipes by the baby's age and by allergen", async ({ system, openPhone }) => {
      const recipe = await fetchLibraryItem(system, 'recipes', 'egg-potato-mash');
      const phone = await openPhone({ language, guest: { birthDate: inDays(-220) }, path: 'recipes' });
      const { t } = phone;
      await syncThenGoOffline(phone);
      await expect(phone.text(t('recipes.forAge', { months: 7 }))).toBeVisible();
      await expect(getItemButton(phone, recipe)).toBeVisible();

      await phone.button(t('recipes.filters')).click();
      await phone.checkbox(t('recipes.allergens.egg')).click();
      await phone.button(t('common.close')).click();
      await expect(phone.text(t('recipes.without.egg'))).toBeVisible();
      await expect(getItemButton(phone, recipe)).toBeHidden();

      await phone.open(`recipes/${recipe.key}`);
      await expect(phone.text(t('recipes.containsExcluded'))).toBeVisible();
      await expect(phone.text(recipe.signOff.credential[language])).toBeVisible();
    });

    test('filters names and lists a favourite', async ({ openPhone }) => {
      const phone = await openPhone({ language, guest: {}, path: 'names' });
      const { t } = phone;
      const favouriteButtons = phone.page.getByRole('checkbox');
      await syncThenGoOffline(phone);

      await phone.radio(t('names.girls')).click();
      await phone.radio(t('names.origins.turkic')).click();
      await expect(phone.button(/^Абай,/)).toBeHidden();
      await phone.checkbox(t('names.favourite', { name: 'Айару' })).click();
      await phone.radio(t('names.favourites')).click();

      await expect(favouriteButtons).toHaveCount(1);
      await expect(favouriteButtons).toBeChecked();
    });

    test('opens "When to call" from Today in one tap', async ({ openPhone }) => {
      const phone = await openPhone({ language, guest: { birthDate: inDays(-10) } });
      const { t } = phone;
      await syncThenGoOffline(phone);

      await phone.button(matchPrefix(t('today.whenToCall'))).click();
      await expect(phone.radio(t('whenToCall.topics.baby'))).toBeChecked();
      await phone.radio(t('whenToCall.topics.mother')).click();

      await expect(phone.text(/депрессия/)).toBeVisible();
    });
  });
}

test('replaces an open recipe when it is withdrawn', async ({ system, openPhone }) => {
  const phone = await openPhone({ guest: {}, path: 'recipes/pumpkin-manty' });
  await syncThenGoOffline(phone);
  await expect(phone.heading('Манты с тыквой')).toBeVisible();

  await withdrawAllRecipes(system);
  await phone.setSignal(true);

  await expect(phone.heading(phone.t('guide.unavailableTitle'))).toBeVisible();
});

test('shows no baby content in the tiles, search or "When to call" after an ended pregnancy', async ({
  system,
  openPhone,
}) => {
  const person = await system.person({ language: 'ru', dueDate: inDays(50) });
  const [pregnancyId] = Object.keys((await person.must.get('/me')).pregnancies);
  await person.change(patchRecord('pregnancies', pregnancyId, { status: 'ended' }));
  const phone = await openPhone({ person, path: 'guide' });
  const expectNoBabyContent = async () =>
    expect(await phone.page.locator('body').ariaSnapshot()).not.toMatch(/малыш|рецепт|имена|прививк|списки|традиц/i);
  await syncThenGoOffline(phone);
  await expectNoBabyContent();

  await phone.page.getByRole('searchbox').fill('температура');
  await expect(phone.text(phone.t('guide.resultCount', { number: 1 }))).toBeVisible();
  await phone.button(/^Ваше самочувствие/).click();
  await expect(phone.heading(/103/)).toBeVisible();
  await expectNoBabyContent();
});
