import { buildSync } from 'esbuild';
import corePackage from '../packages/core/package.json';
import formatsPackage from '../packages/formats/package.json';
import serverPackage from '../server/package.json';

// Workspace packages are TypeScript source, so they are bundled; the rest load from node_modules.
const externalPackages = [serverPackage, corePackage, formatsPackage]
  .flatMap((manifest) => Object.keys(manifest.dependencies))
  .filter((name) => !name.startsWith('@stuti/'));

buildSync({
  entryPoints: ['server/src/main.ts'],
  outdir: process.argv[2] ?? 'dist/server',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  external: externalPackages,
  sourcemap: true,
});
