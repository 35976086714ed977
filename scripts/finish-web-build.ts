import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { generateSW } from 'workbox-build';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|ttf|wasm)$/;
const MAX_PRECACHED_FILE_BYTES = 10 * 1024 * 1024;
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** A new release takes over only after every tab has closed, so it never interrupts a service. */
async function writeServiceWorker(webDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDirectory, 'service-worker.js'),
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    // The default ignores node_modules, which is part of the path of every exported font.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function writeCompressedCopies(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
  await writeFile(`${filePath}.br`, await promisify(zlib.brotliCompress)(content, BROTLI_OPTIONS));
}

async function finishWebBuild(webDirectory: string): Promise<void> {
  await writeServiceWorker(webDirectory);
  const fileNames = await readdir(webDirectory, { recursive: true });
  await Promise.all(
    fileNames
      .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
      .map((fileName) => writeCompressedCopies(path.join(webDirectory, fileName))),
  );
}

void finishWebBuild(process.argv[2]);
