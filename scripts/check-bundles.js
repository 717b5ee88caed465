// Fails if an exported bundle holds anything but the app's source and its packages.
// Takes the folders of exports made with --source-maps.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const NOT_SHIPPED = /(^|\/)(test|dev|bench)\//;
const TEST_TOOL = /node_modules\/(jest[^/]*|@jest|@testing-library|@playwright|fast-check)\//;

const folders = process.argv.slice(2);
assert(folders.length > 0, 'Name the folders to check');

for (const folder of folders) {
  const maps = readdirSync(folder, { recursive: true }).filter((path) => path.endsWith('.map'));
  const sources = maps
    .flatMap((path) => JSON.parse(readFileSync(join(folder, path), 'utf8')).sources)
    .map((source) => source.replace(process.cwd(), '').replaceAll('\\', '/'));
  assert(
    sources.some((source) => source.endsWith('src/store/matches.ts')),
    `${folder} has no source map of the app`,
  );
  const strays = sources.filter((source) =>
    (source.includes('node_modules/') ? TEST_TOOL : NOT_SHIPPED).test(source),
  );
  assert.deepEqual(strays, [], `${folder} holds test or demo code: ${strays.join(', ')}`);
  console.log(`${folder}: ${sources.length} modules in ${maps.length} bundles, none from tests or demos`);
}
