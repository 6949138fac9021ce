import { todayInAlmaty } from '@botam/domain';
import { insertVersion, listLatest, publishLatest } from '@botam/server/src/content/queries.js';

/** No pediatrician has seen the starter recipes, and the line that mothers would read says so. */
export async function signDemoRecipes({ db, clock }, authorId) {
  const now = clock.now();
  const signOff = {
    reviewer: 'Демо',
    credential: { kk: 'үлгі қолтаңба, дәрігер тексермеген', ru: 'пример подписи, врач не проверял' },
    date: todayInAlmaty(now),
  };

  const recipes = await listLatest(db, 'recipes');
  for (const { id, version, data } of recipes) {
    await insertVersion(db, { id, baseVersion: version, data: { ...data, signOff }, authorId, now });
  }
  await publishLatest(db, { kind: 'recipes', ids: recipes.map(({ id }) => id), now });
}
