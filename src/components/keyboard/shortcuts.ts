/** Maps a `KeyboardEvent.key` to its handler. */
export type Shortcuts = Record<string, (() => void) | undefined>;
