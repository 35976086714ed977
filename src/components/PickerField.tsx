import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  valueLabel: string | undefined;
  placeholder: string;
  icon: IconName;
  error?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A form field that shows its value and opens a picker when pressed. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, valueLabel, placeholder, error } = props;
  return (
    <FieldFrame error={error} trailing={props.trailing}>
      <Touchable
        aria-label={`${label}: ${valueLabel ?? placeholder}`}
        onPress={props.onPress}
        className="flex-row items-center gap-2 rounded-field px-3.5 py-2"
      >
        <View className="flex-1">
          <Text variant="caption" color={error ? 'error' : 'muted'}>
            {label}
          </Text>
          <Text color={valueLabel ? 'ink' : 'muted'}>{valueLabel ?? placeholder}</Text>
        </View>
        <Icon name={props.icon} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}
