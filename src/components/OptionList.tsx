import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from './OptionRow';

export interface OptionListProps<Value> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}

/** A radio group. `label` names it for screen readers. */
export function OptionList<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: OptionListProps<Value> & { label: string }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
