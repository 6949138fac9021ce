import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { expectAccessible } from './accessibility.js';
import { expect, test } from './fixtures.js';

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const MARGIN = 12;
const UNTRANSLATED = /(?<![@\w./])[a-z][a-zA-Z]+\.[a-z][a-zA-Z_]{3,}(?![@\w./])|\{\{|undefined|NaN|\[object/;

async function checkScreen({ page }, name) {
  await expectAccessible(page, name);
  expect.soft(await page.locator('body').ariaSnapshot(), `texts of ${name}`).not.toMatch(UNTRANSLATED);
}

/** Writes one image of the screen at both widths in both themes, and runs axe in each theme. */
async function captureScreen({ page, language }, name) {
  const views = [];
  let left = 0;
  for (const size of SIZES) {
    await page.setViewportSize(size);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(200);
      if (size === SIZES[0]) await expectAccessible(page, `${name} (${colorScheme})`);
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
 * Defines a test that visits screens in the project's `tourLanguage`. At each `stopAt(phone, name)`, `npm test` checks
 * the screen and `npm run screenshots` captures it. Wait for the screen's content before calling `stopAt`.
 */
export function tour(title, visitScreens) {
  test(title, ({ system, openPhone, tourLanguage: language }, { project }) =>
    visitScreens({
      language,
      system,
      person: (details) => system.person({ language, ...details }),
      openPhone: (options) => openPhone({ language, ...options }),
      stopAt: project.name === 'screenshots' ? captureScreen : checkScreen,
    }),
  );
}
