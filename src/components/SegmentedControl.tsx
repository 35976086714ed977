import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getSpaceKeyProps } from './accessibility';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Segments wrap onto further lines when their labels do not fit on one. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap rounded-[24px] bg-tonal">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'on-primary' : 'on-tonal';
        const selectOption = (): void => onChange(option.value);
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={selectOption}
            {...getSpaceKeyProps(selectOption)}
            className="min-h-target min-w-target max-w-full grow rounded-[24px] p-1"
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-[20px] px-2.5 py-1',
                isSelected && 'bg-primary',
              )}
            >
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text variant="label" color={color} className="min-w-0 shrink text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
