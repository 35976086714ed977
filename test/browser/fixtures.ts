import { test as base } from '@playwright/test';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { startProductionStack, type ProductionStack } from '../support/production-stack';
import { createStorageState } from '../support/storage-state';

/** Keeps one stack running, and replaces it when a test of another file asks for one. */
function createStackProvider() {
  let current: { file: string; stack: ProductionStack } | undefined;

  async function closeStack() {
    await current?.stack.close();
    current = undefined;
  }

  async function getStack(file: string) {
    if (current?.file !== file) await closeStack();
    current ??= { file, stack: await startProductionStack(SAMPLE_SONGS) };
    return current.stack;
  }

  return { getStack, closeStack };
}

/**
 * Each file has its own server, database and mailbox, so its results do not depend on the files
 * that its worker ran before. Pages start after the welcome screen.
 */
export const test = base.extend<
  { stack: ProductionStack; preferences: object },
  { stackProvider: ReturnType<typeof createStackProvider> }
>({
  stackProvider: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const stackProvider = createStackProvider();
      await provide(stackProvider);
      await stackProvider.closeStack();
    },
    { scope: 'worker' },
  ],
  stack: async ({ stackProvider }, provide, { file }) =>
    provide(await stackProvider.getStack(file)),
  preferences: [{}, { option: true }],
  baseURL: ({ stack }, provide) => provide(stack.url),
  storageState: ({ stack, preferences }, provide) =>
    provide(createStorageState(stack.url, preferences)),
});

export { expect } from '@playwright/test';
