import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** Names the bar for screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-tonal"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
