import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

const DEFAULT_BPM = 80;
const MIN_BPM = 30;
const MAX_BPM = 240;
const BPM_STEP = 2;

interface TempoPulseProps {
  tempoBpm: number | null;
  onStop: () => void;
}

function BeatLight({ bpm }: { bpm: number }): ReactElement {
  const beatCount = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ opacity: (1 - (beatCount.get() % 1)) ** 3 }));

  useEffect(() => {
    // One animation spans a minute, because restarting on every beat would lose a frame each time.
    // The light is the information that the user asked for, so it runs under reduced motion too.
    const timing = {
      duration: millisecondsInMinute,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    beatCount.set(0);
    beatCount.set(withRepeat(withTiming(bpm, timing), -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(beatCount);
  }, [beatCount, bpm]);

  return (
    <View className="m-3 rounded-full bg-tonal">
      <Animated.View testID="beat-light" style={style}>
        <View className="h-6 w-6 rounded-full bg-chord" />
      </Animated.View>
    </View>
  );
}

export function TempoPulse({ tempoBpm, onStop }: TempoPulseProps): ReactElement {
  const { t } = useTranslation('song');
  const [bpm, setBpm] = useState(tempoBpm ?? DEFAULT_BPM);
  return (
    <>
      <BeatLight bpm={bpm} />
      <IconButton
        icon="remove"
        label={t('tempo.slower')}
        disabled={bpm <= MIN_BPM}
        onPress={() => setBpm(bpm - BPM_STEP)}
      />
      <Text variant="label" maxFontSizeMultiplier={1.3} className="shrink text-center">
        {t('tempo.bpm', { bpm })}
      </Text>
      <IconButton
        icon="add"
        label={t('tempo.faster')}
        disabled={bpm >= MAX_BPM}
        onPress={() => setBpm(bpm + BPM_STEP)}
      />
      <IconButton icon="close" label={t('tempo.stop')} onPress={onStop} />
    </>
  );
}
