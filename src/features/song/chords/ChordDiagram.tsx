import { getChordDiagrams } from '@stuti/core/music/chord-diagrams';
import type { Instrument } from '@stuti/types';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/services/services';
import { GuitarVoicings } from './GuitarVoicings';
import { PianoDiagram } from './PianoDiagram';

const SERVER_SHAPES_STALE_TIME_MS = 60 * 60 * 1000;

interface ChordDiagramProps {
  symbol: string;
  instrument: Instrument;
}

/** Renders the bundled shapes at once, and adds the server's if and when they arrive. */
export function ChordDiagram({ symbol, instrument }: ChordDiagramProps): ReactElement {
  const { t } = useTranslation('song');
  const { api } = useServices();
  const { data: serverShapes } = useQuery({
    queryKey: ['chord-shapes', symbol],
    queryFn: async () => (await api.chords.listShapes(symbol)).items,
    staleTime: SERVER_SHAPES_STALE_TIME_MS,
  });
  const { guitarShapes, omittedBass, pianoShape } = useMemo(
    () => getChordDiagrams(symbol, serverShapes),
    [symbol, serverShapes],
  );

  if (instrument === 'guitar' && guitarShapes.length > 0) {
    return <GuitarVoicings shapes={guitarShapes} omittedBass={omittedBass} />;
  }
  if (instrument === 'piano' && pianoShape) return <PianoDiagram shape={pianoShape} />;
  return <EmptyState icon="music-off" title={t('chord.unavailable')} />;
}
