// Fails unless the release bundles are made of shipped code alone, and Android's is within its size limit.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_ANDROID_BYTES = 6_000_000;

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

  const { size } = statSync(`mobile/dist/${bundle}`);
  console.log(`${platform}: ${ours.length} files of ours, ${size} bytes of bytecode`);
  if (platform === 'android') assert.ok(size <= MAX_ANDROID_BYTES, `the bytecode exceeds ${MAX_ANDROID_BYTES} bytes`);
}
