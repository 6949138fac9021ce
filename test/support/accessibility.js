import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Waits for finite animations, because axe measures contrast on the current frame. */
export const waitForTransitions = (page) =>
  page.waitForFunction(() =>
    document
      .getAnimations()
      .every(({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations === Infinity),
  );

async function listViolations(page, ruleIds) {
  await waitForTransitions(page);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }, ruleIds);
}

async function toggleColorScheme(page) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Runs every axe rule, then the contrast rule in the other colour scheme, in which it leaves the page. */
export async function expectAccessible(page, name) {
  // Injected once per document, because parsing axe takes longer than running it.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${axe.source}; undefined`);

  expect.soft(await listViolations(page), `accessibility of ${name}`).toEqual([]);
  await toggleColorScheme(page);
  expect.soft(await listViolations(page, ['color-contrast']), `contrast of ${name} in the other theme`).toEqual([]);
}
