import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory that holds `files`, and removes it when the current test ends. */
export function createTemporaryDirectory(files: Record<string, string | Uint8Array> = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'stuti-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(files))
    writeFileSync(path.join(directory, name), content);
  return directory;
}
