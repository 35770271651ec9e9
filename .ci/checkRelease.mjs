// Reads the source maps of an `expo export`, which name every module in each bundle.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const readJson = (path) => JSON.parse(readFileSync(join(process.argv[2], path), 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  // If paths were ever spelt another way, the search below would pass without meaning anything.
  assert.ok(sources.includes('/src/App.js'), `The ${platform} bundle does not list /src/App.js`);
  const strays = sources.filter((path) => /^\/(dev|test|bench)\/|\/stopside-dev\//.test(path));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
