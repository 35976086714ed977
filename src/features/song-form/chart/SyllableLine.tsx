import type { ChordSlot, SlotWord } from '@stuti/core/submissions/chord-slots';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** Keeps the height of a label that has no text. */
const NO_BREAK_SPACE = '\u00a0';

interface SyllableLineProps {
  words: SlotWord[];
  onSelect: (slot: ChordSlot) => void;
}

function SyllableButton({ slot, onPress }: { slot: ChordSlot; onPress: () => void }): ReactElement {
  const chordText = slot.chords.join(' ');
  return (
    <Touchable
      aria-label={[slot.text, chordText].filter(Boolean).join(', ')}
      onPress={onPress}
      className={clsx(
        'min-h-target min-w-target max-w-full items-center px-1.5 py-1',
        chordText ? 'bg-tonal' : 'bg-page',
      )}
    >
      <Text variant="label" color="chord">
        {chordText || NO_BREAK_SPACE}
      </Text>
      <Text face="serif">{slot.text || NO_BREAK_SPACE}</Text>
    </Touchable>
  );
}

export function SyllableLine({ words, onSelect }: SyllableLineProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1.5 border-l-2 border-accent pl-2">
      {words.map((word, wordIndex) => (
        <View
          key={wordIndex}
          className="max-w-full flex-row flex-wrap gap-px overflow-hidden rounded-chip"
        >
          {word.map((slot, slotIndex) => (
            <SyllableButton key={slotIndex} slot={slot} onPress={() => onSelect(slot)} />
          ))}
        </View>
      ))}
    </View>
  );
}
