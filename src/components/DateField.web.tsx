import { useId, useState, type ChangeEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScriptFont } from '@/theme/useScriptFont';
import type { DateFieldProps } from './date-field-props';
import { FieldFrame } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function DateField({ label, value, onChange, error }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fontFamily } = useScriptFont('', 'sans');
  const messageId = useId();
  // Typing a year passes through dates such as 0020-01-10, which stay out of `onChange`.
  const [draft, setDraft] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setDraft(target.value);
    if (target.validity.valid) onChange(target.value || null);
  }

  return (
    <FieldFrame
      isFocused={draft !== null}
      error={error}
      messageId={messageId}
      trailing={
        value ? (
          <IconButton icon="close" label={t('fields.clearDate')} onPress={() => onChange(null)} />
        ) : null
      }
    >
      <label className="flex flex-col px-3.5 py-2">
        <Text variant="caption" color={error ? 'error' : 'muted'}>
          {label}
        </Text>
        <input
          type="date"
          min="1900-01-01"
          max="9999-12-31"
          aria-invalid={Boolean(error)}
          aria-describedby={error ? messageId : undefined}
          value={draft ?? value ?? ''}
          onChange={handleChange}
          onFocus={() => setDraft(value ?? '')}
          onBlur={() => setDraft(null)}
          className="relative -mb-2 -mt-6 min-h-14 w-full pb-2 pt-6 bg-transparent text-body text-ink"
          style={{ fontFamily }}
        />
      </label>
    </FieldFrame>
  );
}
