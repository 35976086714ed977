import { getNextPosition, resolveCue } from '@stuti/core/projector/running-order';
import { romanizeText } from '@stuti/core/scripts/romanize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCueLabel } from './useCueLabel';
import type { PresentationControl } from './usePresentation';

const PREVIEW_LINE_COUNT = 3;

export function NextSlide({
  control: { presentation, songs },
}: {
  control: PresentationControl;
}): ReactElement {
  const { t } = useTranslation('projector');
  const getCueLabel = useCueLabel();
  const position = getNextPosition(presentation, songs);
  const cue = position && resolveCue(presentation, songs, position);

  if (!cue) {
    return (
      <Card accessibilityLabel={t('presenter.upNext')}>
        <Text color="muted">{t(position ? 'presenter.nextNotLoaded' : 'end')}</Text>
      </Card>
    );
  }

  const { title, language } = cue.deck.song;
  const applyScript = (text: string): string =>
    presentation.script === 'latin' ? romanizeText(text, language) : text;
  const isNextSong = cue.entry.id !== presentation.position.entryId;
  return (
    <Card accessibilityLabel={t('presenter.upNext')}>
      <Text variant="eyebrow" color="muted" className="mb-1">
        {isNextSong
          ? t('nextSong', { title: applyScript(title) })
          : t('next', { label: getCueLabel(cue) })}
      </Text>
      {cue.slide.lines.slice(0, PREVIEW_LINE_COUNT).map((line, index) => (
        <Text key={index} face="serif" numberOfLines={1}>
          {applyScript(line)}
        </Text>
      ))}
    </Card>
  );
}
