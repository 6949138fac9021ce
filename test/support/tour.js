import { mkdir } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { LANGUAGES } from '@botam/domain';
import sharp from 'sharp';
import { expect, test } from './fixtures.js';

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const MARGIN = 12;
const UNTRANSLATED = /(?<![@\w./])[a-z][a-zA-Z]+\.[a-z][a-zA-Z_]{3,}(?![@\w./])|\{\{|undefined|NaN|\[object/;

export async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(found, `accessibility of ${name}`).toEqual([]);
}

// A theme changes only colours and a language only words, so pairing them checks both of each in half the time.
async function check({ page, language }, name) {
  await page.emulateMedia({ colorScheme: language === 'kk' ? 'dark' : 'light' });
  await expectAccessible(page, name);
  expect.soft(await page.locator('body').ariaSnapshot(), `words of ${name}`).not.toMatch(UNTRANSLATED);
}

/** One picture of the screen at both widths in both themes, side by side. */
async function photograph({ page, language }, name) {
  const views = [];
  let left = 0;
  for (const size of SIZES) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(200);
      views.push({ input: await page.screenshot(), left, top: 0 });
      left += size.width + MARGIN;
    }
  }
  await page.setViewportSize(SIZES[0]);

  await mkdir('screenshots', { recursive: true });
  const sheet = { width: left - MARGIN, height: SIZES[0].height, channels: 3, background: '#d8d8dc' };
  await sharp({ create: sheet }).composite(views).toFile(`screenshots/${name}.${language}.png`);
}

/**
 * A walk through screens, taken in each language. At each `stopAt(phone, name)`, `npm test` checks the screen and
 * `npm run screenshots` photographs it. Wait for what the screen should show before stopping at it.
 */
export function tour(title, walk) {
  for (const language of LANGUAGES) {
    test(`${title} (${language})`, ({ system, openPhone }, { project }) =>
      walk({
        language,
        system,
        person: (details) => system.person({ language, ...details }),
        openPhone: (options) => openPhone({ language, ...options }),
        stopAt: project.name === 'screenshots' ? photograph : check,
      }));
  }
}
