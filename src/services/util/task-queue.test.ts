import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createTaskQueue } from './task-queue';

test('a task starts after the previous one has ended', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];
  void enqueueTask(async () => events.push(await setImmediate('first')));
  await enqueueTask(async () => events.push('second'));
  expect(events).toEqual(['first', 'second']);
});

test('a failed task rejects alone', async () => {
  const enqueueTask = createTaskQueue();
  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('Write failed.'))),
    enqueueTask(async () => 'saved'),
  ]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'saved' }]);
});
