import { useState } from 'react';
import { ValidationError, type StringSchema } from 'yup';
import { getValidationMessage } from '@/i18n/validation-message';

/** Saves `text`, or returns the message that says why it cannot be saved. */
export type TextSaver = (text: string) => string | undefined;

export interface AutosavedText {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

interface Draft {
  text: string;
  error: string | undefined;
  initialText: string;
}

export function createTextSaver(schema: StringSchema, saveText: (text: string) => void): TextSaver {
  return (text) => {
    try {
      saveText(schema.validateSync(text) ?? '');
      return undefined;
    } catch (error) {
      if (ValidationError.isError(error)) return getValidationMessage(error);
      throw error;
    }
  };
}

/** Props for a field that saves each keystroke. A change from another device waits until typing ends. */
export function useAutosavedText(savedText: string, saveText: TextSaver): AutosavedText {
  const [draft, setDraft] = useState<Draft | null>(null);
  return {
    value: draft?.text ?? savedText,
    error: draft?.error,
    onChangeText(text) {
      const initialText = draft?.initialText ?? savedText;
      const error = saveText(text);
      // Erasing a required field would otherwise leave its first letter saved.
      if (error && !text.trim()) saveText(initialText);
      setDraft({ text, error, initialText });
    },
    onBlur() {
      if (!draft?.error) setDraft(null);
    },
  };
}
