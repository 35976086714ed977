import { importSongs } from '@stuti/server/catalog/import-songs';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestMember } from '../support/test-member';
import { startTestServer } from '../support/test-server';
import { createSongRecords } from '../support/user-data-fixtures';
import { createMemoryMember } from './memory-member';
import { runSchedule } from './run-schedule';
import { scheduleArbitrary } from './schedule';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULES ?? 150);
const SERVER_SCHEDULE_COUNT = Math.ceil(SCHEDULE_COUNT / 15);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 1000;
// Far enough in the past that an access token signed today stays valid throughout.
const START_TIME = Date.UTC(2005, 0, 1);

const songs = createSongRecords(3);
const songIds = songs.map(({ id }) => id);

async function runSchedules(scheduleCount, createAccount) {
  let interruptedWriteCount = 0;
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const account = await createAccount();
    vi.useFakeTimers({ toFake: ['Date'], now: START_TIME });
    const result = await runSchedule(schedule, { ...account, songIds }).finally(() =>
      vi.useRealTimers(),
    );
    interruptedWriteCount += result.interruptedWriteCount;
  });
  await fc.assert(property, { numRuns: scheduleCount, endOnFailure: true });
  expect(interruptedWriteCount).toBeGreaterThan(0);
}

test('devices converge and lose no edit, on the in-memory API', { timeout: TIMEOUT_MS }, () =>
  runSchedules(SCHEDULE_COUNT, () => createMemoryMember(songs)),
);

test('devices converge and lose no edit, on the real server', { timeout: TIMEOUT_MS }, async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await importSongs(server.database, songs, { permission: 'Test data' });
  await runSchedules(SERVER_SCHEDULE_COUNT, async () => {
    const { user, api } = await createTestMember(server);
    return { userId: user.id, api: api.userData };
  });
});
