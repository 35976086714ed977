import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';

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
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View className="-mx-3">
        <OptionList
          label={sheetProps.title}
          options={options}
          value={value}
          onChange={selectValue}
        />
      </View>
    </Sheet>
  );
}
