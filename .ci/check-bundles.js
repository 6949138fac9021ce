// Fails unless the release bundles are made of shipped code alone.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const read = (file) => JSON.parse(readFileSync(`mobile/dist/${file}`));

for (const platform of ['android', 'ios']) {
  const { bundle } = read('metadata.json').fileMetadata[platform];
  const ours = read(`${bundle}.map`).sources.filter((source) => !source.includes('node_modules'));

  assert.ok(
    ours.some((source) => source.endsWith('platform/notifications.js')),
    'the real adapters are missing',
  );
  assert.deepEqual(
    ours.filter((source) => /(?:^|\/)(?:dev|test|bench)\//.test(source)),
    [],
  );
  console.log(
    `${platform}: ${ours.length} files of ours, ${(statSync(`mobile/dist/${bundle}`).size / 1e6).toFixed(2)} MB of bytecode`,
  );
}
