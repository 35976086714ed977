import { create } from 'zustand';

/** `key` is named as in `KeyboardEvent.key`. */
type KeyHandler = (key: string) => void;

export const useKeyHandlerStore = create<{ handlers: KeyHandler[] }>(() => ({ handlers: [] }));

/** Returns a function that removes the handler again. */
export function registerKeyHandler(handler: KeyHandler): () => void {
  useKeyHandlerStore.setState(({ handlers }) => ({ handlers: [...handlers, handler] }));
  return () =>
    useKeyHandlerStore.setState(({ handlers }) => ({
      handlers: handlers.filter((registeredHandler) => registeredHandler !== handler),
    }));
}

export function dispatchKey(key: string): void {
  for (const handler of useKeyHandlerStore.getState().handlers) handler(key);
}
