import { DURATIONS_MS } from '@stuti/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playHaptic } from '@/services/device/haptics';
import { getSpaceKeyProps } from './accessibility';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.exit }) },
    ],
  }));
  return (
    <View
      className={clsx(
        'h-8 w-[52px] flex-row items-center rounded-full border-2 px-0.5',
        isOn ? 'border-primary bg-primary' : 'border-outline bg-page',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={clsx(
            'rounded-full',
            isOn ? 'h-6 w-6 bg-on-primary' : 'm-1 h-4 w-4 bg-outline',
          )}
        />
      </Animated.View>
    </View>
  );
}

/** The whole row is one switch, for touch and for screen readers. */
export function SwitchRow({ value, onChange, disabled, ...content }: SwitchRowProps): ReactElement {
  function toggleValue(): void {
    onChange(!value);
    playHaptic('selection');
  }

  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={toggleValue}
      {...getSpaceKeyProps(toggleValue)}
      className={clsx(ROW_CLASS_NAME, 'rounded-card')}
    >
      <RowContent {...content} />
      <SwitchTrack isOn={value} />
    </Touchable>
  );
}
