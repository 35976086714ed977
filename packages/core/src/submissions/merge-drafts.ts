import type { SongDraft, SongDraftField } from '@stuti/types';
import { listEdits, type ListEdit } from './list-edits';
import { createSongDraft, listChangedFields } from './song-draft';

/** `edited` and `current` were both derived from `base`. */
interface Versions<Value> {
  base: Value;
  edited: Value;
  current: Value;
}

export interface MergedDraft {
  draft: SongDraft;
  /** Fields in which a change of `edited` was left out, because `current` has another. */
  conflictingFields: SongDraftField[];
}

function isOverlapping(left: ListEdit, right: ListEdit): boolean {
  return left.start === right.start || (left.start < right.end && right.start < left.end);
}

function mergeBodies({ base, edited, current }: Versions<string>): {
  body: string;
  hasConflict: boolean;
} {
  const lines = base.split('\n');
  const currentEdits = listEdits(lines, current.split('\n'));
  const serializedEdits = new Set(currentEdits.map((edit) => JSON.stringify(edit)));
  const newEdits = listEdits(lines, edited.split('\n')).filter(
    (edit) => !serializedEdits.has(JSON.stringify(edit)),
  );
  const applicableEdits = newEdits.filter(
    (edit) => !currentEdits.some((currentEdit) => isOverlapping(edit, currentEdit)),
  );
  // Applied from the end, so that the indexes of the remaining edits stay valid.
  const edits = [...currentEdits, ...applicableEdits].sort(
    (left, right) => right.start - left.start,
  );
  for (const { start, end, items } of edits) lines.splice(start, end - start, ...items);
  return { body: lines.join('\n'), hasConflict: applicableEdits.length < newEdits.length };
}

/** A three-way merge by field, and by line within the body. `current` wins every conflict. */
export function mergeSongDrafts({ base, edited, current }: Versions<SongDraft>): MergedDraft {
  const draft = createSongDraft(current);
  const conflictingFields: SongDraftField[] = [];
  const newerFields = listChangedFields(base, current);
  const differingFields = listChangedFields(current, edited);

  for (const field of listChangedFields(base, edited)) {
    if (!newerFields.includes(field)) {
      Object.assign(draft, { [field]: edited[field] });
    } else if (field === 'body') {
      const merge = mergeBodies({ base: base.body, edited: edited.body, current: current.body });
      draft.body = merge.body;
      if (merge.hasConflict) conflictingFields.push(field);
    } else if (differingFields.includes(field)) {
      conflictingFields.push(field);
    }
  }
  return { draft, conflictingFields };
}
