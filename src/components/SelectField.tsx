import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OptionListProps } from './OptionList';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends OptionListProps<Value> {
  label: string;
  error?: string;
  placeholder?: string;
}

export function SelectField<Value extends string | number | null>({
  label,
  error,
  placeholder,
  ...listProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PickerField
        label={label}
        valueLabel={listProps.options.find((option) => option.value === listProps.value)?.label}
        placeholder={placeholder ?? t('fields.choose')}
        icon="arrow-drop-down"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...listProps} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}
