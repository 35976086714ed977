import { create } from 'zustand';

/** The ids of the open sheets and dialogs, with the topmost last. */
export const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Returns a function that removes the overlay again. */
export function registerOverlay(overlayId: string): () => void {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}
