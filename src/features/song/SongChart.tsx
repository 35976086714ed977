import { useState, type ReactElement } from 'react';
import { ChartView, type ChartViewProps } from './ChartView';
import { ChordSheet } from './chords/ChordSheet';
import type { SongReading } from './useSongReading';

interface SongChartProps extends Pick<
  ChartViewProps,
  'showsChords' | 'sectionIndexes' | 'columnCount'
> {
  reading: SongReading;
}

/** A chart in the musician's key, capo and script, whose chords open the chord sheet. */
export function SongChart({ reading, ...chartProps }: SongChartProps): ReactElement {
  const { song, chart, script, display } = reading;
  const [selectedSymbol, setSelectedSymbol] = useState<string | null>(null);
  return (
    <>
      <ChartView
        {...chartProps}
        chart={chart}
        language={song.language}
        script={script}
        getChordLabel={display?.getLabel}
        onChordPress={setSelectedSymbol}
      />
      {selectedSymbol !== null && display && (
        <ChordSheet
          symbol={selectedSymbol}
          display={display}
          onClose={() => setSelectedSymbol(null)}
        />
      )}
    </>
  );
}
