import { layOutSection, type LayoutOptions } from '@stuti/core/chart/section-layout';
import type { ChartSection } from '@stuti/types';
import { clsx } from 'clsx';
import { Fragment, memo, useMemo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Text } from '@/components/Text';
import { useSectionLabel } from '../useSectionLabel';
import { ChordLine } from './ChordLine';
import type { ChartTypography } from './useChartTypography';

interface SectionViewProps extends LayoutOptions {
  section: ChartSection;
  typography: ChartTypography;
  onChordPress?: (symbol: string) => void;
  className?: string;
}

export const SectionView = memo(function SectionView(props: SectionViewProps): ReactElement | null {
  const { section, typography, showsChords, script, language, onChordPress } = props;
  const getSectionLabel = useSectionLabel();
  const lines = useMemo(
    () => layOutSection(section, { showsChords, script, language }),
    [section, showsChords, script, language],
  );
  if (lines.length === 0) return null;

  return (
    <View
      className={clsx(
        section.kind === 'chorus' && 'border-l-2 border-accent pl-3',
        props.className,
      )}
      style={{ rowGap: typography.lineGap }}
    >
      <Text role="heading" aria-level={2} variant="eyebrow" color="muted">
        {getSectionLabel(section)}
      </Text>
      {lines.map(({ text, words, latinText }, index) => (
        <Fragment key={index}>
          {words ? (
            <ChordLine words={words} typography={typography} onChordPress={onChordPress} />
          ) : (
            <NativeText className="text-ink" allowFontScaling={false} style={typography.lyric}>
              {text}
            </NativeText>
          )}
          {latinText !== null && (
            <NativeText className="text-muted" allowFontScaling={false} style={typography.latin}>
              {latinText}
            </NativeText>
          )}
        </Fragment>
      ))}
    </View>
  );
});
