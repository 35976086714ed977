import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import type { Database } from '../database/pool';

const IDLE_POLL_MS = 10;
// A request whose body stream was destroyed may never be answered, so its entry expires.
const ABANDONED_REQUEST_TIMEOUT_MS = 30_000;

/** Tracks the work that outlives its connection, and so can still query after the server closes. */
export interface WorkTracker {
  /** For routes that respond after their last query. */
  trackRequest: RequestHandler;
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
  /** Call it after the connections have closed and the timers have stopped. */
  waitUntilIdle(): Promise<void>;
}

function isUnanswered(response: ServerResponse): boolean {
  // On a closed connection, `end()` sets only one of these, depending on compression.
  return !response.headersSent && !response.writableEnded;
}

export function createWorkTracker(database: Database): WorkTracker {
  const abandonedResponses = new Set<ServerResponse>();
  let activeTaskCount = 0;

  function isBusy(): boolean {
    // Indexing, cleanup and reconciliation run query after query, so the pool reveals them.
    const isPoolInUse = database.waitingCount > 0 || database.idleCount < database.totalCount;
    return isPoolInUse || activeTaskCount > 0 || [...abandonedResponses].some(isUnanswered);
  }

  return {
    trackRequest(request, response, next) {
      response.once('close', () => {
        if (!request.complete || !isUnanswered(response)) return;
        abandonedResponses.add(response);
        setTimeout(() => abandonedResponses.delete(response), ABANDONED_REQUEST_TIMEOUT_MS).unref();
      });
      next();
    },
    trackTask(task) {
      activeTaskCount += 1;
      return task.finally(() => (activeTaskCount -= 1));
    },
    async waitUntilIdle() {
      do {
        await sleep(IDLE_POLL_MS);
      } while (isBusy());
    },
  };
}
