// Exports the iOS, Android and web bundles, and checks through their source maps what they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|bench|server)\/|^\/?(app|src|packages)\/.*\.test\.tsx?$/;

function exportBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!hasHermesCompiler) options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...options], { stdio: ['ignore', 'ignore', 'inherit'] });
}

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

exportBundles();
for (const platform of ['ios', 'android', 'web']) {
  const sources = listBundledSources(platform);
  assert.ok(
    sources.includes('/src/start.tsx'),
    `The ${platform} source maps do not list /src/start.tsx.`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}
