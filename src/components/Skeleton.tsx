import { DURATIONS_MS } from '@stuti/tokens';
import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MINIMUM_OPACITY = 0.55;
const BAR_WIDTHS = ['w-11/12', 'w-8/12', 'w-10/12'];

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(MINIMUM_OPACITY, { duration: DURATIONS_MS.skeletonPulse });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-3 py-4">
          <View
            className={clsx('h-3.5 rounded-full bg-tonal', BAR_WIDTHS[index % BAR_WIDTHS.length])}
          />
          <View className="h-2.5 w-5/12 rounded-full bg-tonal" />
        </View>
      ))}
    </Animated.View>
  );
}
