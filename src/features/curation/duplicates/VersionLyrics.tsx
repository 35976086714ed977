import { formatChartLine } from '@stuti/core/chart/format-chart';
import { getLineText, getLyricLines } from '@stuti/core/chart/lyrics';
import { parseChart } from '@stuti/core/chart/parse-chart';
import { compactText } from '@stuti/core/curation/variant-lines';
import type { ChartLine, Song } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useSectionLabel } from '@/features/song/useSectionLabel';

function VersionLine({ line, otherText }: { line: ChartLine; otherText: string }): ReactElement {
  const { t } = useTranslation('curation');
  const text = getLineText(line);
  const content = (
    <Text variant="small" face="serif">
      {formatChartLine(line)}
    </Text>
  );
  if (otherText.includes(compactText(text))) return content;
  return (
    <View
      accessible
      role="group"
      aria-label={t('duplicates.differingLine', { text })}
      className="-mx-1 rounded bg-highlight px-1"
    >
      {content}
    </View>
  );
}

/** One column of a comparison. The lines that `otherSong` lacks are highlighted. */
export function VersionLyrics({ song, otherSong }: { song: Song; otherSong: Song }): ReactElement {
  const getSectionLabel = useSectionLabel();
  const otherText = compactText(getLyricLines(otherSong.body).join('\n'));
  return (
    <View className="flex-1 gap-3">
      {parseChart(song.body).sections.map((section, sectionIndex) => (
        <View key={sectionIndex} className="gap-1">
          <Text variant="eyebrow" color="muted">
            {getSectionLabel(section)}
          </Text>
          {section.lines.map((line, lineIndex) => (
            <VersionLine key={lineIndex} line={line} otherText={otherText} />
          ))}
        </View>
      ))}
    </View>
  );
}
