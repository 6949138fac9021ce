import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { CONTENT_KINDS } from '@botam/domain';
import { readStarterContent } from '@botam/server/src/content/starterFiles.js';

const OUTPUT_DIRECTORY = new URL('../../.expo/', import.meta.url);
const PUBLISHED_AT = '2027-01-01T00:00:00.000Z';
const SIGN_OFF = { reviewer: 'Тест', credential: { kk: 'сынақ', ru: 'тест' }, date: '2027-01-01' };

function toPublishedItem({ kind, key, data }) {
  const item = { id: randomUUID(), key, publishedAt: PUBLISHED_AT, ...data };
  return kind === 'recipes' ? { ...item, signOff: SIGN_OFF } : item;
}

/** Parses the starter content once per run into the JSON file that the fixture server loads. */
export default async function writeLibraryFixture() {
  const items = await readStarterContent();
  const library = Object.fromEntries(
    Object.keys(CONTENT_KINDS).map((kind) => [kind, items.filter((item) => item.kind === kind).map(toPublishedItem)]),
  );
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(new URL('library-fixture.json', OUTPUT_DIRECTORY), JSON.stringify(library));
}
