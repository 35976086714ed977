import { useState } from 'react';
import type { SongForm, SongFormValues } from '../song-form-values';
import { convertBody } from './body-editing';

interface Conversion {
  previousValues: SongFormValues;
  changes: Partial<SongFormValues>;
}

interface BodyConversion {
  /** Returns false when `text` needs no conversion. */
  convertText(text: string): boolean;
  /** Null unless the body is the unedited result of a conversion. */
  undoConversion: (() => void) | null;
}

/** Converts text in another notation into the form's body and its empty fields. */
export function useBodyConversion(form: SongForm): BodyConversion {
  const [conversion, setConversion] = useState<Conversion | null>(null);

  function convertText(text: string): boolean {
    const previousValues = { ...form.values, body: text };
    const changes = convertBody(previousValues);
    if (!changes) return false;
    form.setValues((values) => ({ ...values, ...changes }));
    setConversion({ previousValues, changes });
    return true;
  }

  function restoreFields({ previousValues, changes }: Conversion): void {
    const restoredFields = (Object.keys(changes) as (keyof SongFormValues)[])
      .filter((name) => form.values[name] === changes[name])
      .map((name) => [name, previousValues[name]]);
    form.setValues((values) => ({ ...values, ...Object.fromEntries(restoredFields) }));
  }

  const canUndo = conversion !== null && conversion.changes.body === form.values.body;
  return { convertText, undoConversion: canUndo ? () => restoreFields(conversion) : null };
}
