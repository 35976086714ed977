import { getLineText } from '@stuti/core/chart/lyrics';
import { getWrittenOrder } from '@stuti/core/chart/section-order';
import type { Chart, ChartSection, LyricScript } from '@stuti/types';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChordLabelContext } from './chart/ChordLine';
import { SectionView } from './chart/SectionView';
import { useChartTypography } from './chart/useChartTypography';

/** About one screen of one column. The sections after it are drawn just after the first paint. */
const FIRST_PAINT_SEGMENT_COUNT = 24;

export interface ChartViewProps {
  chart: Chart;
  language: string;
  script?: LyricScript;
  showsChords?: boolean;
  /** Indexes into `chart.sections`. The default is every section as written. */
  sectionIndexes?: number[];
  /** Columns fill row by row, so reading only moves forward. A section without words spans both. */
  columnCount?: 1 | 2;
  getChordLabel?: (symbol: string) => string;
  /** Receives the chord as written in `chart`. */
  onChordPress?: (symbol: string) => void;
}

function takeSections(sections: ChartSection[], segmentLimit: number): ChartSection[] {
  let segmentCount = 0;
  const lastIndex = sections.findIndex((section) => {
    for (const line of section.lines) segmentCount += line.segments.length;
    return segmentCount >= segmentLimit;
  });
  return lastIndex === -1 ? sections : sections.slice(0, lastIndex + 1);
}

export const ChartView = memo(function ChartView(props: ChartViewProps): ReactElement {
  const { chart, language, script = 'native', showsChords = true, columnCount = 1 } = props;
  const typography = useChartTypography(chart, language, script);
  const segmentLimit = useDeferredValue(Infinity, FIRST_PAINT_SEGMENT_COUNT * columnCount);
  const sectionIndexes = props.sectionIndexes ?? getWrittenOrder(chart);
  const sections = sectionIndexes.flatMap((index) => chart.sections[index] ?? []);

  return (
    <ChordLabelContext value={props.getChordLabel}>
      <View
        className="flex-row flex-wrap items-start justify-between"
        style={{ rowGap: typography.sectionGap }}
      >
        {takeSections(sections, segmentLimit).map((section, position) => (
          <SectionView
            key={position}
            section={section}
            typography={typography}
            showsChords={showsChords}
            script={script}
            language={language}
            onChordPress={props.onChordPress}
            className={columnCount === 2 && section.lines.some(getLineText) ? 'w-[48%]' : 'w-full'}
          />
        ))}
      </View>
    </ChordLabelContext>
  );
});
