import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { getToggleProps } from './accessibility';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  maxFontSizeMultiplier?: number;
  className?: string;
}

/** One cell in a grid of short choices, such as keys or chords. */
export function ChoiceTile({
  label,
  isSelected,
  onPress,
  maxFontSizeMultiplier,
  className,
}: ChoiceTileProps): ReactElement {
  return (
    <Touchable
      {...getToggleProps(isSelected)}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 justify-center rounded-card',
        isSelected ? 'bg-primary' : 'bg-tonal',
        className,
      )}
    >
      <Text
        face="sansBold"
        color={isSelected ? 'on-primary' : 'on-tonal'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
