import { getSectionPosition, resolveCue } from '@stuti/core/projector/running-order';
import { getSungSectionIndexes } from '@stuti/core/slides/slide-deck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/Text';
import { useSectionLabel } from '@/features/song/useSectionLabel';
import { SlidePreview } from './SlidePreview';
import { UnavailableSong } from './UnavailableSong';
import { useCueLabel } from './useCueLabel';
import type { PresentationControl } from './usePresentation';

/** The slide on the display, and a chip for each section of its song. */
export function CurrentSlide({ control }: { control: PresentationControl }): ReactElement | null {
  const { t } = useTranslation('projector');
  const getSectionLabel = useSectionLabel();
  const getCueLabel = useCueLabel();
  const { presentation, songs, frame, updatePresentation } = control;
  const cue = resolveCue(presentation, songs, presentation.position);

  if (!cue || !frame) {
    const entry = presentation.entries.find(({ id }) => id === presentation.position.entryId);
    return entry ? <UnavailableSong songId={entry.songId} /> : null;
  }
  return (
    <View className="gap-2">
      <View role="group" aria-label={t('presenter.currentSlide')} className="gap-2">
        <Text variant="eyebrow" color="muted" aria-live="polite">
          {t('now', { label: getCueLabel(cue) })}
        </Text>
        <SlidePreview frame={frame} />
      </View>
      <ChipRow label={t('presenter.sections')} isWrapped>
        {getSungSectionIndexes(cue.deck).map((sectionIndex) => (
          <Chip
            key={sectionIndex}
            label={getSectionLabel(cue.deck.chart.sections[sectionIndex])}
            isSelected={sectionIndex === cue.slide.sectionIndex}
            onPress={() => updatePresentation({ position: getSectionPosition(cue, sectionIndex) })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
