import { canRomanize } from '@stuti/core/scripts/romanize';
import { MAX_FONT_SCALE, MIN_FONT_SCALE } from '@stuti/core/slides/slide-deck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Slider } from '@/components/Slider';
import { ScriptControl } from '@/features/song/ScriptControl';
import type { PresentationControl } from './usePresentation';

export function SlideSettings({ control }: { control: PresentationControl }): ReactElement {
  const { t } = useTranslation('projector');
  const { presentation, songs, updatePresentation } = control;
  const percentage = Math.round(presentation.fontScale * 100);
  const hasScriptChoice = [...songs.values()].some((song) => song && canRomanize(song.language));
  return (
    <View className="gap-2">
      <Slider
        label={t('presenter.textSize')}
        value={percentage}
        valueLabel={`${percentage}%`}
        minimum={MIN_FONT_SCALE * 100}
        maximum={MAX_FONT_SCALE * 100}
        step={10}
        onChange={(value) => updatePresentation({ fontScale: value / 100 })}
      />
      {hasScriptChoice && (
        <ScriptControl
          value={presentation.script}
          onChange={(script) => updatePresentation({ script })}
        />
      )}
    </View>
  );
}
