import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';

const REQUIRED_CHARACTERS = [...'ӘәҒғҚқҢңӨөҰұҮүҺһІі₸'];

for (const weight of ['400Regular', '700Bold']) {
  test(`Nunito ${weight} has every Kazakh letter and the tenge sign`, () => {
    const font = openSync(
      fileURLToPath(import.meta.resolve(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`)),
    );

    const missing = REQUIRED_CHARACTERS.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));

    assert.deepEqual(missing, []);
  });
}
