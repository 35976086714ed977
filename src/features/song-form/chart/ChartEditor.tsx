import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { SongForm } from '../song-form-values';
import { BodyField } from './BodyField';
import { ChordPlacer } from './ChordPlacer';

const TOOLS = [
  { value: 'text', icon: 'notes' },
  { value: 'chords', icon: 'touch-app' },
] as const;
export type ChartTool = (typeof TOOLS)[number]['value'];

interface ChartEditorProps {
  form: SongForm;
  initialTool: ChartTool;
}

export function ChartEditor({ form, initialTool }: ChartEditorProps): ReactElement {
  const { t } = useTranslation('submissions');
  const [tool, setTool] = useState(initialTool);
  return (
    <View className="gap-3">
      <SegmentedControl
        label={t('chart.tools')}
        options={TOOLS.map((option) => ({ ...option, label: t(`chart.${option.value}`) }))}
        value={tool}
        onChange={setTool}
      />
      {tool === 'text' ? <BodyField form={form} /> : <ChordPlacer form={form} />}
    </View>
  );
}
