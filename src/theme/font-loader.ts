import { FontDisplay, loadAsync } from 'expo-font';
import { create } from 'zustand';
import type { Font } from './fonts';

/** Maps a font family to true once it can be rendered. */
export const useLoadedFonts = create<Record<string, boolean>>(() => ({}));

const loadsByFamily = new Map<string, Promise<void>>();

/** Never rejects: after a failure, text stays in the system font and the next call retries. */
export function loadFont({ family, asset }: Font): Promise<void> {
  const load =
    loadsByFamily.get(family) ??
    loadAsync(family, { uri: asset, display: FontDisplay.SWAP }).then(
      () => useLoadedFonts.setState({ [family]: true }),
      () => void loadsByFamily.delete(family),
    );
  loadsByFamily.set(family, load);
  return load;
}
