import NativeSlider from '@react-native-community/slider';
import { LAYOUT } from '@stuti/tokens';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme/theme-context';
import type { SliderProps } from './slider-props';

export function SliderTrack(props: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      accessibilityValue={{ text: props.valueLabel }}
      value={props.value}
      minimumValue={props.minimum}
      maximumValue={props.maximum}
      step={props.step}
      onValueChange={props.onChange}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={{ height: LAYOUT.touchTarget }}
    />
  );
}
