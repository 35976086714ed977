import type { Cue } from '@stuti/core/projector/running-order';
import { getSectionSlides } from '@stuti/core/slides/slide-deck';
import { useSectionLabel } from '@/features/song/useSectionLabel';

/** Labels a slide "Chorus", or "Verse 1 (2/3)" when its section is split. */
export function useCueLabel(): (cue: Cue) => string {
  const getSectionLabel = useSectionLabel();
  return ({ deck, slide }) => {
    const label = getSectionLabel(deck.chart.sections[slide.sectionIndex]);
    const slideCount = getSectionSlides(deck, slide.sectionIndex).length;
    return slideCount > 1 ? `${label} (${slide.slideIndex + 1}/${slideCount})` : label;
  };
}
