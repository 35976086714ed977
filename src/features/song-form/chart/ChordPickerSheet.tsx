import { getChordSymbols } from '@stuti/core/chart/chart-chords';
import { parseChart } from '@stuti/core/chart/parse-chart';
import { isChord } from '@stuti/core/music/chord';
import { formatKey, inferKey } from '@stuti/core/music/key';
import { listKeyChords, type ChordSlot } from '@stuti/core/submissions/chord-slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { Button } from '@/components/Button';
import { ChoiceTile } from '@/components/ChoiceTile';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';
import { capitalizeText } from '@/features/song/song-labels';

const DEFAULT_KEY = 'C';
const typedChordSchema = object({
  chord: string()
    .trim()
    .transform(capitalizeText)
    .required()
    .test((symbol) => isChord(symbol)),
});

interface ChordPickerSheetProps {
  slot: ChordSlot;
  body: string;
  songKey: string | null;
  /** Null removes the chord. */
  onPick: (chord: string | null) => void;
  onClose: () => void;
}

interface ChordGridProps extends Pick<ChordPickerSheetProps, 'slot' | 'onPick'> {
  title: string;
  chords: string[];
}

function ChordGrid({ title, chords, slot, onPick }: ChordGridProps): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="small" color="muted">
        {title}
      </Text>
      <View className="-m-1 flex-row flex-wrap">
        {chords.map((chord) => (
          <View key={chord} className="min-w-[25%] p-1">
            <ChoiceTile
              label={chord}
              isSelected={slot.chords.includes(chord)}
              onPress={() => onPick(chord)}
              className="px-2"
            />
          </View>
        ))}
      </View>
    </View>
  );
}

function TypedChordField({ onPick }: Pick<ChordPickerSheetProps, 'onPick'>): ReactElement {
  const { t } = useTranslation('submissions');
  const form = useValidatedForm({
    schema: typedChordSchema,
    initialValues: { chord: '' },
    translateError: () => t('validation.chord'),
    onSubmit: (values) => onPick(typedChordSchema.cast(values).chord),
  });
  return (
    <TextField
      {...form.bindText('chord')}
      label={t('chart.otherChord')}
      placeholder="D/F#"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.submit}
      trailing={<IconButton icon="check" label={t('chart.placeChord')} onPress={form.submit} />}
    />
  );
}

export function ChordPickerSheet(props: ChordPickerSheetProps): ReactElement {
  const { slot, onPick } = props;
  const { t } = useTranslation('submissions');
  const chart = parseChart(props.body);
  const key = props.songKey ?? inferKey(chart) ?? DEFAULT_KEY;
  const keyChords = listKeyChords(key);
  const songChords = [...new Set(getChordSymbols(chart))].filter(
    (chord) => !keyChords.includes(chord),
  );

  return (
    <Sheet
      title={t('chart.chordOn', { syllable: slot.text || '…' })}
      isOpen
      onClose={props.onClose}
    >
      <ChordGrid
        {...props}
        title={t('chart.keyChords', { key: formatKey(key) })}
        chords={keyChords}
      />
      {songChords.length > 0 && (
        <ChordGrid {...props} title={t('chart.songChords')} chords={songChords} />
      )}
      <TypedChordField onPick={onPick} />
      {slot.chords.length > 0 && (
        <Button
          variant="text"
          icon="backspace"
          isDestructive
          label={t('chart.removeChord')}
          onPress={() => onPick(null)}
        />
      )}
    </Sheet>
  );
}
