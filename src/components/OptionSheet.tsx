import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export interface OptionListProps<Value> {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} className="-mx-3">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
