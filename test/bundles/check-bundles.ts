// Exports the iOS, Android and web bundles, and checks through their source maps what they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const FORBIDDEN_PATH_PATTERN =
  /^\/?(dev|test|bench|server)\/|^\/?(app|src|packages)\/.*\.test\.tsx?$/;
const PROJECT_PATH_PATTERN = /^\/(app|src|packages)\/(?!.*node_modules)/;

/** Node and browsers have these and a phone may not, so no other test fails on them. */
const NON_PORTABLE_API_PATTERNS = [
  /\bIntl\.(Segmenter|DisplayNames|ListFormat|RelativeTimeFormat|DurationFormat|Locale)\(/,
  /\.(toSorted|isWellFormed|toWellFormed)\(/,
  /\bArray\.fromAsync\(/,
  /\bcrypto\.(randomUUID|subtle)\b/,
  /\bBuffer\.\w+\(/,
  /\\p\{\w/,
];

interface BundledModule {
  filePath: string;
  code: string;
}

function exportBundles() {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!hasHermesCompiler) options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...options], { stdio: ['ignore', 'ignore', 'inherit'] });
}

function listBundledModules(platform: string): BundledModule[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')))
    .flatMap(({ sources, sourcesContent }) =>
      sources.map((filePath, index) => ({ filePath, code: sourcesContent[index] })),
    );
}

function listNonPortableApis(modules: BundledModule[]): string[] {
  return modules
    .filter(({ filePath }) => PROJECT_PATH_PATTERN.test(filePath))
    .flatMap(({ filePath, code }) =>
      NON_PORTABLE_API_PATTERNS.filter((pattern) => pattern.test(code)).map(
        (pattern) => `${filePath} matches ${pattern}`,
      ),
    );
}

function checkBundle(platform: string) {
  const modules = listBundledModules(platform);
  assert.ok(
    modules.some(({ filePath, code }) => filePath === '/src/start.tsx' && code),
    `The ${platform} source maps do not contain /src/start.tsx.`,
  );
  const filePaths = modules.map(({ filePath }) => filePath);
  assert.deepEqual(
    filePaths.filter((filePath) => FORBIDDEN_PATH_PATTERN.test(filePath)),
    [],
  );
  if (platform !== 'web') assert.deepEqual(listNonPortableApis(modules), []);
  console.log(`${platform}: ${modules.length} modules, none from dev/, test/, bench/ or server/`);
}

exportBundles();
for (const platform of ['ios', 'android', 'web']) checkBundle(platform);
