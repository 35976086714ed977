import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '@/services/device/haptics';
import type { SliderProps } from './slider-props';
import { SliderTrack } from './SliderTrack';
import { Text } from './Text';

export function Slider(props: SliderProps): ReactElement {
  function changeValue(value: number): void {
    props.onChange(value);
    playHaptic('selection');
  }

  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {props.label}
        </Text>
        <Text variant="small" color="muted">
          {props.valueLabel}
        </Text>
      </View>
      <SliderTrack {...props} onChange={changeValue} />
    </View>
  );
}
