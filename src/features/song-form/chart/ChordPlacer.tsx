import {
  listSlotSections,
  listSlotWords,
  setSlotChord,
  type ChordSlot,
} from '@stuti/core/submissions/chord-slots';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/Text';
import { useSectionLabel } from '@/features/song/useSectionLabel';
import { playHaptic } from '@/services/device/haptics';
import { KeyField } from '../KeyField';
import type { SongForm } from '../song-form-values';
import { ChordPickerSheet } from './ChordPickerSheet';
import { SyllableLine } from './SyllableLine';

/** Shows one section at a time, as syllables that take a chord when they are tapped. */
export function ChordPlacer({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation('submissions');
  const getSectionLabel = useSectionLabel();
  const { body, language, originalKey } = form.values;
  const sections = useMemo(() => listSlotSections(body), [body]);
  const [sectionIndex, setSectionIndex] = useState(0);
  const [selectedSlot, setSelectedSlot] = useState<ChordSlot | null>(null);
  const currentSection = sections[sectionIndex] ?? sections[0];
  if (!currentSection) return <Banner message={t('chart.noLyrics')} />;

  function placeChord(slot: ChordSlot, chord: string | null): void {
    void form.setFieldValue('body', setSlotChord(body, slot, chord));
    playHaptic('selection');
    setSelectedSlot(null);
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-4">
        <Text variant="small" color="muted" className="flex-1">
          {t('chart.placeHint')}
        </Text>
        <View className="flex-1">
          <KeyField form={form} />
        </View>
      </View>
      <ChipRow>
        {sections.map((section, index) => (
          <Chip
            key={index}
            label={getSectionLabel(section)}
            isSelected={section === currentSection}
            onPress={() => setSectionIndex(index)}
          />
        ))}
      </ChipRow>
      <Card className="gap-5 px-3" accessibilityLabel={t('chart.chords')}>
        {currentSection.lines.map((line, index) => (
          <SyllableLine
            key={index}
            words={listSlotWords(body, line, language)}
            onSelect={setSelectedSlot}
          />
        ))}
      </Card>
      {selectedSlot && (
        <ChordPickerSheet
          slot={selectedSlot}
          body={body}
          songKey={originalKey}
          onPick={(chord) => placeChord(selectedSlot, chord)}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </View>
  );
}
