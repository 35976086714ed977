import type { ProjectorState } from '@stuti/types';
import type { StateUpdate } from './session-schemas';

export function createInitialState(update: StateUpdate): ProjectorState {
  return { ...update, sequence: update.sequence ?? 0 };
}

/** Returns `current` itself when `update` is stale. An update with no sequence is the newest. */
export function applyStateUpdate(current: ProjectorState, update: StateUpdate): ProjectorState {
  const sequence = update.sequence ?? current.sequence + 1;
  return sequence < current.sequence ? current : { ...update, sequence };
}
