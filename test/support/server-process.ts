import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { listenOnPort } from '@stuti/server/http/listen';
import { TEST_MAIL_FROM, TEST_TOKEN_SECRET } from './test-settings';

/** The output of `npm run build`. */
export const BUILD_DIRECTORY = path.resolve(process.env.BUILD_DIR ?? 'dist');

const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));
const NODE_FLAGS: string[] = scripts.start.match(/--\S+/g);
const PINO_ERROR_LEVEL = 50;

export async function findFreePort() {
  const listener = createServer();
  const port = await listenOnPort(listener, 0, '127.0.0.1');
  await once(listener.close(), 'close');
  return port;
}

/** Runs the production build as `npm start` does, and resolves when it listens. */
export async function startServerProcess(options: {
  databaseUrl: string;
  smtpUrl: string;
  port?: number;
  environment?: Record<string, string>;
}) {
  const port = options.port ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    [...NODE_FLAGS, path.join(BUILD_DIRECTORY, 'server/main.mjs')],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        NODE_ENV: 'production',
        DATABASE_URL: options.databaseUrl,
        PORT: String(port),
        PUBLIC_URL: url,
        SMTP_URL: options.smtpUrl,
        MAIL_FROM: TEST_MAIL_FROM,
        TOKEN_SECRET: TEST_TOKEN_SECRET,
        WEB_DIR: path.join(BUILD_DIRECTORY, 'web'),
        REQUESTS_PER_MINUTE: '10000000',
        ...options.environment,
      },
    },
  );
  const exit = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('"msg":"listening"')) resolve();
      if (line.startsWith(`{"level":${PINO_ERROR_LEVEL}`)) console.error(line);
    });
    exit.then(([exitCode]) => reject(new Error(`Server exited with code ${exitCode}.`)));
  });
  return {
    url,
    port,
    pid: child.pid!,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
