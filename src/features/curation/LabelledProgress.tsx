import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useScreenAwake } from '@/services/device/useScreenAwake';

/** The progress of work that the app drives, and that would stop if the phone went to sleep. */
export function LabelledProgress({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  useScreenAwake();
  return (
    <View className="gap-2 py-2">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}
