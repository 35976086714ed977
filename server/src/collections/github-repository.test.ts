import { describe, expect, it, onTestFinished } from 'vitest';
import { startGitHubServer } from '../../../test/support/github-server';
import { createGitHubRepository } from './github-repository';

const SONG_PATH = 'songs/ta/பாடல் #1?.txt';
const HOSTED = {
  repository: 'choir/songs',
  commit: 'abc123',
  files: { [SONG_PATH]: 'Sing', 'art/cover.png': '' },
};

async function openRepository(intercept?, settings = {}) {
  const server = await startGitHubServer([HOSTED], intercept);
  onTestFinished(server.close);
  return {
    ...createGitHubRepository(HOSTED, { settings: { ...server.settings, ...settings } }),
    requests: server.requests,
  };
}

function failOnce(fail) {
  let hasFailed = false;
  return (_, response) => {
    if (hasFailed) return false;
    hasFailed = true;
    fail(response);
    return true;
  };
}

describe('downloading from GitHub', () => {
  it('lists only the files below a directory', async () => {
    expect(await (await openRepository()).listFiles('songs/ta')).toEqual([SONG_PATH]);
  });

  it.each([
    ['a server error', (response) => response.writeHead(503).end()],
    ['a dropped connection', (response) => response.destroy()],
    ['a body that stalls', (response) => response.writeHead(200).write('Si')],
  ])('retries after %s', async (_, fail) => {
    const repository = await openRepository(failOnce(fail), { timeoutMs: 2000 });
    expect(await repository.readFiles([SONG_PATH])).toEqual([{ path: SONG_PATH, text: 'Sing' }]);
  });

  it('names the file that is missing', async () => {
    await expect((await openRepository()).readFiles(['gone.txt'])).rejects.toThrow(
      /gone\.txt: HTTP 404/,
    );
  });

  it('says what to do when the hourly limit is reached', async () => {
    const repository = await openRepository(failOnce((response) => response.writeHead(403).end()));
    await expect(repository.listFiles('')).rejects.toThrow(
      /try later, or set COLLECTIONS_API_TOKEN/,
    );
  });

  it('sends the token to the API alone', async () => {
    const repository = await openRepository(undefined, { token: 'test-token' });
    await repository.listFiles('');
    await repository.readFiles([SONG_PATH]);
    expect(repository.requests.map(({ authorization }) => authorization)).toEqual([
      'Bearer test-token',
      undefined,
    ]);
  });
});
