import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerField } from '@/components/PickerField';
import { KeyPickerSheet } from '@/features/song/KeyPickerSheet';
import { useKeyLabel } from '@/features/song/useKeyLabel';
import type { SongForm } from './song-form-values';

export function KeyField({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation('submissions');
  const getKeyLabel = useKeyLabel();
  const [isOpen, setIsOpen] = useState(false);
  const { originalKey } = form.values;
  return (
    <View>
      <PickerField
        label={t('fields.originalKey')}
        valueLabel={originalKey ? getKeyLabel(originalKey) : undefined}
        placeholder={t('form.unknown')}
        icon="arrow-drop-down"
        onPress={() => setIsOpen(true)}
      />
      <KeyPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        originalKey={null}
        value={originalKey}
        onChange={(key) => void form.setFieldValue('originalKey', key)}
      />
    </View>
  );
}
