import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from '../support/server-process';

const PROGRAM_NAMES = ['initdb', 'pg_ctl', 'pg_dump', 'pg_restore'];
// Debian keeps PostgreSQL's server programs off PATH.
const DEBIAN_DIRECTORY = '/usr/lib/postgresql';

function findProgramDirectory() {
  const versions = existsSync(DEBIAN_DIRECTORY) ? readdirSync(DEBIAN_DIRECTORY) : [];
  return [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_DIRECTORY, version, 'bin')),
  ].find((directory) => PROGRAM_NAMES.every((name) => existsSync(path.join(directory, name))));
}

const programDirectory = findProgramDirectory();
export const hasPostgresPrograms = programDirectory !== undefined;

/** PostgreSQL refuses to run as root. */
function getUnprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const readId = (flag: string) =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: readId('-u'), gid: readId('-g') };
}

/** Starts a throwaway PostgreSQL server that a test can crash. */
export async function startPostgresCluster() {
  const directory = mkdtempSync(path.join(tmpdir(), 'stuti-postgres-'));
  const user = getUnprivilegedUser();
  if (user) chownSync(directory, user.uid, user.gid);
  const port = await findFreePort();
  const runProgram = (name: string, ...options: string[]) =>
    promisify(execFile)(path.join(programDirectory!, name), options, { ...user, cwd: directory });
  const start = () =>
    runProgram(
      'pg_ctl',
      'start',
      '-D',
      'data',
      '-l',
      'log',
      '-o',
      `-h 127.0.0.1 -p ${port} -k ${directory}`,
    );
  const crash = () => runProgram('pg_ctl', 'stop', '-D', 'data', '--mode=immediate');

  await runProgram(
    'initdb',
    '-D',
    'data',
    '--username=stuti',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://stuti@127.0.0.1:${port}/postgres`,
    runProgram,
    start,
    crash,
    async remove() {
      await crash();
      rmSync(directory, { recursive: true });
    },
  };
}
