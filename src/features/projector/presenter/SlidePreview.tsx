import { REFERENCE_ASPECT_RATIO } from '@stuti/core/slides/slide-deck';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/Tag';
import { ThemeScope } from '@/theme/ThemeScope';
import type { DisplayFrame } from '../display-frame';
import { SlideView } from '../stage/SlideView';

/** While the display is blank, the preview is dimmed, so the leader can still line up a slide. */
export function SlidePreview({ frame }: { frame: DisplayFrame }): ReactElement {
  const { t } = useTranslation('projector');
  const [width, setWidth] = useState(0);
  const size = { width, height: width / REFERENCE_ASPECT_RATIO };

  return (
    <ThemeScope
      name="midnight"
      className="overflow-hidden rounded-card border border-border bg-page"
    >
      <View
        style={{ aspectRatio: REFERENCE_ASPECT_RATIO }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        testID="slide-preview"
      >
        <View className={frame.state.blank ? 'absolute opacity-75' : 'absolute opacity-100'}>
          {width > 0 && <SlideView frame={frame} size={size} hasCredit={false} />}
        </View>
        {frame.state.blank && (
          <View className="absolute left-2 top-2">
            <Tag icon="visibility-off" tone="error" label={t('presenter.isBlank')} />
          </View>
        )}
      </View>
    </ThemeScope>
  );
}
