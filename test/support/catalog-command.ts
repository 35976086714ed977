import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Starts the script of `npm run catalog` in one process, so that its memory can be read. */
export function startCatalogCommand(
  commandArguments: string[],
  environment: Record<string, string> = {},
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/commands/catalog.ts', ...commandArguments],
    { env: { ...process.env, ...environment } },
  );
  const result = Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]).then(
    ([stdout, stderr, [exitCode]]) => ({ stdout, stderr, exitCode }),
  );
  return { pid: child.pid!, result };
}
