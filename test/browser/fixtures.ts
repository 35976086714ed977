import { test as base } from '@playwright/test';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { startProductionStack, type ProductionStack } from '../support/production-stack';
import { createStorageState } from '../support/storage-state';

/** Each worker has its own server, database and mailbox. Pages start after the welcome screen. */
export const test = base.extend<{ preferences: object }, { stack: ProductionStack }>({
  stack: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const stack = await startProductionStack(SAMPLE_SONGS);
      await provide(stack);
      await stack.close();
    },
    { scope: 'worker' },
  ],
  preferences: [{}, { option: true }],
  baseURL: ({ stack }, provide) => provide(stack.url),
  storageState: ({ stack, preferences }, provide) =>
    provide(createStorageState(stack.url, preferences)),
});

export { expect } from '@playwright/test';
