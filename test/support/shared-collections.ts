import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SHARED_DIRECTORY } from './shared-data';

/** The files of a repository's archive in the shared directory, by their path in the repository. */
export function readSharedCollection(repository: string): Record<string, Buffer> {
  const archivePath = path.join(
    SHARED_DIRECTORY,
    'collections',
    `${repository.replace('/', '+')}.tar.gz`,
  );
  const directory = mkdtempSync(path.join(tmpdir(), 'stuti-collection-'));
  try {
    execFileSync('tar', ['-xzf', archivePath, '-C', directory]);
    const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => statSync(path.join(directory, filePath)).isFile())
      .sort();
    return Object.fromEntries(
      filePaths.map((filePath) => [filePath, readFileSync(path.join(directory, filePath))]),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}
