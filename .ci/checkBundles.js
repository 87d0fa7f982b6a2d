// Fails if a production bundle from `npm run bundle` includes a file from dev/.

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../mobile/dist/', import.meta.url);

function readJson(path) {
  return JSON.parse(readFileSync(new URL(path, OUTPUT_DIRECTORY), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  // Proves that source paths are relative to the repository, which the filter below assumes.
  assert.ok(
    sources.includes('/mobile/index.js'),
    `${platform} sources must include /mobile/index.js`,
  );

  const devSources = sources.filter((source) => /^\/dev\/|@apronlog\/dev\//.test(source));
  assert.deepEqual(devSources, [], `${platform} bundle includes ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
