import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Waits for finite animations, because axe measures contrast on the current frame. */
const waitForTransitions = (page) =>
  page.waitForFunction(() =>
    document
      .getAnimations()
      .every(({ playState, effect }) => playState !== 'running' || effect.getTiming().iterations === Infinity),
  );

/** Fails the test, without stopping it, if axe finds a violation. */
export async function expectAccessible(page, name) {
  // Injected once per document, because parsing axe takes longer than running it.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${axe.source}; undefined`);

  await waitForTransitions(page);
  const descriptions = await page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  });
  expect.soft(descriptions, `accessibility of ${name}`).toEqual([]);
}
