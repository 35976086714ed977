import { MAX_BODY_LENGTH } from '@stuti/core/catalog/song-record-schema';
import { parseChart } from '@stuti/core/chart/parse-chart';
import type { SongDraft } from '@stuti/types';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { ChartView } from '@/features/song/ChartView';

export function ChartPreview({
  body,
  language,
}: Pick<SongDraft, 'body' | 'language'>): ReactElement {
  const { t } = useTranslation('submissions');
  // Typing does not wait for a long chart to be rendered.
  const deferredBody = useDeferredValue(body);
  const chart = useMemo(() => parseChart(deferredBody.slice(0, MAX_BODY_LENGTH)), [deferredBody]);
  const hasLines = chart.sections.some((section) => section.lines.length > 0);
  return (
    <View className="gap-2">
      <SectionHeader title={t('form.preview')} />
      <Card accessibilityLabel={t('form.preview')}>
        {hasLines ? (
          <ChartView chart={chart} language={language} />
        ) : (
          <Text variant="tagline" color="muted" className="py-4 text-center">
            {t('form.emptyPreview')}
          </Text>
        )}
      </Card>
    </View>
  );
}
