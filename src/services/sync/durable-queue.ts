import type { QueuedEdit } from '@stuti/core/sync/edit-queue';
import {
  createRecordStorage,
  loadValues,
  type RecordStorage,
  type StorageLocation,
} from './record-storage';

export function createEditStorage(location: StorageLocation): RecordStorage<QueuedEdit> {
  return createRecordStorage(location, 'edit');
}

/** A list of edits. Memory changes at once, and `flush` brings storage up to date. */
export class DurableQueue<Edit extends QueuedEdit> {
  edits: Edit[] = [];
  private readonly unsavedEdits = new Map<string, Edit>();
  private readonly obsoleteIds = new Set<string>();

  constructor(
    private readonly storage: RecordStorage<Edit>,
    private readonly compactEdits: (edits: Edit[]) => Edit[],
  ) {}

  add(edits: Edit[]): void {
    for (const edit of edits) {
      this.unsavedEdits.set(edit.id, edit);
      this.obsoleteIds.delete(edit.id);
    }
    this.replaceSavedEdits(this.edits);
  }

  remove(ids: string[]): void {
    ids.forEach((id) => this.markObsolete(id));
    this.replaceSavedEdits(this.edits);
  }

  loadSavedEdits(): Promise<Edit[]> {
    return loadValues(this.storage);
  }

  /** Rebuilds the queue from `savedEdits` and the changes that are not flushed yet. */
  replaceSavedEdits(savedEdits: Edit[]): void {
    const edits = [
      ...savedEdits.filter(({ id }) => !this.obsoleteIds.has(id) && !this.unsavedEdits.has(id)),
      ...this.unsavedEdits.values(),
    ];
    this.edits = this.compactEdits(edits);
    const keptEdits = new Set(this.edits);
    for (const edit of edits) {
      if (!keptEdits.has(edit)) this.markObsolete(edit.id);
    }
  }

  /** A replaced edit is removed only after its replacement is stored. A failed flush can be repeated. */
  async flush(): Promise<void> {
    const unsavedEntries = [...this.unsavedEdits];
    const obsoleteIds = [...this.obsoleteIds];
    await this.storage.save(unsavedEntries);
    for (const [id] of unsavedEntries) this.unsavedEdits.delete(id);
    await this.storage.remove(obsoleteIds);
    for (const id of obsoleteIds) this.obsoleteIds.delete(id);
  }

  private markObsolete(id: string): void {
    this.unsavedEdits.delete(id);
    this.obsoleteIds.add(id);
  }
}
