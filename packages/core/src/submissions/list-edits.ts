import { diffArrays } from 'diff';

/** Diffing takes quadratic time in the number of changes, so it stops at this many. */
const MAX_CHANGE_COUNT = 1000;

/** Replaces the items from `start` up to the exclusive `end`. */
export interface ListEdit {
  start: number;
  end: number;
  items: string[];
}

/** The edits that turn `before` into `after`, in order. Indexes refer to `before`. */
export function listEdits(before: string[], after: string[]): ListEdit[] {
  const changes = diffArrays(before, after, { maxEditLength: MAX_CHANGE_COUNT });
  if (!changes) return [{ start: 0, end: before.length, items: after }];
  const edits: ListEdit[] = [];
  let index = 0;
  for (const { added, removed, value } of changes) {
    if ((added || removed) && edits.at(-1)?.end !== index) {
      edits.push({ start: index, end: index, items: [] });
    }
    if (!added) index += value.length;
    if (added) edits[edits.length - 1].items.push(...value);
    if (removed) edits[edits.length - 1].end = index;
  }
  return edits;
}
