import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createHttpApi } from '@/services/http/http-api';
import { createDatabaseIfMissing, replaceDatabaseName } from '../../dev/database-admin';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { startProductionStack } from '../support/production-stack';
import { startServerProcess } from '../support/server-process';
import { createFixedTokenProvider, signInByApi } from '../support/sign-in';
import { hasPostgresPrograms, startPostgresCluster } from './postgres-cluster';

const WRITER_COUNT = 8;
const ITEMS = SAMPLE_SONGS.slice(0, 3).map(({ id }) => ({ songId: id }));

describe.skipIf(!hasPostgresPrograms)('on a PostgreSQL server of its own', () => {
  let cluster;
  let stack;

  beforeAll(async () => {
    cluster = await startPostgresCluster();
    stack = await startProductionStack(SAMPLE_SONGS, cluster.url);
  });

  afterAll(async () => {
    await stack?.close();
    await cluster?.remove();
  });

  /** Creates setlists from several clients before, during and after `interruptService`. */
  async function writeDuringInterruption(interruptService) {
    const acknowledgedIds: string[] = [];
    const failureStatuses = new Set<number>();
    let isWriting = true;
    const clients = await Promise.all(
      Array.from({ length: WRITER_COUNT }, () => signInByApi(stack)),
    );
    const writers = clients.map(async ({ api }) => {
      while (isWriting) {
        try {
          const { id } = await api.userData.createSetlist({
            id: randomUUID(),
            name: 'Sunday',
            items: ITEMS,
          });
          acknowledgedIds.push(id);
        } catch (error) {
          failureStatuses.add(error.status);
          await setTimeout(200);
        }
      }
    });
    const waitForMoreWrites = () =>
      expect
        .poll(() => acknowledgedIds.length, { timeout: 30_000 })
        .toBeGreaterThan(acknowledgedIds.length + 50);

    try {
      await waitForMoreWrites();
      await interruptService();
      await waitForMoreWrites();
    } finally {
      isWriting = false;
      await Promise.all(writers);
    }
    const { rows: lostSetlists } = await stack.database.query(
      `SELECT acknowledged_id FROM unnest($1::uuid[]) AS acknowledged_id
       WHERE (SELECT count(*) FROM setlist_items WHERE setlist_id = acknowledged_id) <> $2`,
      [acknowledgedIds, ITEMS.length],
    );
    return { lostSetlists, failureStatuses: [...failureStatuses] };
  }

  test('killing the server under write load loses no acknowledged write', async () => {
    const result = await writeDuringInterruption(async () => {
      await stack.killServer();
      await stack.restartServer();
    });
    expect(result).toEqual({ lostSetlists: [], failureStatuses: [0] });
  });

  test('a PostgreSQL crash under write load answers 503 and loses no acknowledged write', async () => {
    const result = await writeDuringInterruption(async () => {
      await cluster.crash();
      await cluster.start();
    });
    expect(result).toEqual({ lostSetlists: [], failureStatuses: [503] });
  });

  test('without its database the server is healthy but not ready', async () => {
    await cluster.crash();
    const health = await fetch(`${stack.url}/api/health`);
    const readiness = await fetch(`${stack.url}/api/ready`);
    await cluster.start();
    expect([health.status, readiness.status]).toEqual([200, 503]);
  });

  test('a restored backup serves the same songs and setlists', async ({ onTestFinished }) => {
    const { api, accessToken } = await signInByApi(stack);
    const setlist = await api.userData.createSetlist({ name: 'ஞாயிறு', items: ITEMS });
    const restoredUrl = replaceDatabaseName(cluster.url, 'restored');

    await cluster.runProgram('pg_dump', '--format=custom', '--file=stuti.dump', stack.databaseUrl);
    await createDatabaseIfMissing(restoredUrl);
    await cluster.runProgram('pg_restore', '--no-owner', `--dbname=${restoredUrl}`, 'stuti.dump');
    const server = await startServerProcess({
      databaseUrl: restoredUrl,
      smtpUrl: stack.mailbox.smtpUrl,
    });
    onTestFinished(() => server.stop());

    const restoredApi = createHttpApi(server.url, createFixedTokenProvider(accessToken));
    expect(await restoredApi.userData.getSetlist(setlist.id)).toEqual(setlist);
    const { items } = await restoredApi.catalog.listSongs({ q: SAMPLE_SONGS[0].title });
    expect(items[0].id).toBe(SAMPLE_SONGS[0].id);
  });
});
