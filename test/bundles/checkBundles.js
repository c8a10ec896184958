// Exports the Android and iOS release bundles and checks their source maps for development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportBundles } from '../../dev/expoCli.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));
const FORBIDDEN_SOURCE = /^\/?(dev|test|bench|server)\/|node_modules\/(react-native-web|idb-keyval|zxing-wasm)\//;

exportBundles(ROOT_DIRECTORY, ['--platform', 'android', '--platform', 'ios', '--source-maps']);

for (const platform of ['android', 'ios']) {
  const outputDirectory = join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapName = readdirSync(outputDirectory).find((name) => name.endsWith('.hbc.map'));
  const sourceMap = JSON.parse(readFileSync(join(outputDirectory, mapName), 'utf8'));
  const sources = sourceMap.sources.map((source) => source.replace(ROOT_DIRECTORY, '/'));

  assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  assert.deepEqual(forbiddenSources, []);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
