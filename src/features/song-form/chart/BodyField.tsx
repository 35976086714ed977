import type { SectionKind } from '@stuti/types';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { showSnackbar } from '@/components/snackbar-store';
import { TextField } from '@/components/TextField';
import { useSectionLabel } from '@/features/song/useSectionLabel';
import type { SongForm } from '../song-form-values';
import { insertSectionMarker, isConvertiblePaste } from './body-editing';
import { useBodyConversion } from './useBodyConversion';

const SECTION_KINDS: SectionKind[] = ['verse', 'chorus', 'bridge'];

export function BodyField({ form }: { form: SongForm }): ReactElement {
  const { t } = useTranslation(['submissions', 'common']);
  const getSectionLabel = useSectionLabel();
  const { convertText, undoConversion } = useBodyConversion(form);
  const input = useRef<TextInput>(null);
  const cursor = useRef(Infinity);
  const { body } = form.values;

  function changeText(text: string): void {
    const isConverted = isConvertiblePaste(body, text) && convertText(text);
    if (!isConverted) void form.setFieldValue('body', text);
  }

  function convertTypedText(): void {
    if (!convertText(body)) showSnackbar(t('chart.nothingToConvert'));
  }

  function addSection(kind: SectionKind): void {
    void form.setFieldValue('body', insertSectionMarker(body, cursor.current, kind));
    cursor.current = Infinity;
    input.current?.focus();
  }

  return (
    <View className="gap-2">
      <TextField
        {...form.bindText('body')}
        ref={input}
        label={t('fields.body')}
        hint={t('chart.hint')}
        multiline
        numberOfLines={6}
        autoCorrect={false}
        onChangeText={changeText}
        onSelectionChange={(event) => (cursor.current = event.nativeEvent.selection.start)}
      />
      {undoConversion && (
        <Banner
          icon="auto-fix-high"
          message={t('chart.converted')}
          action={{ label: t('common:actions.undo'), onPress: undoConversion }}
        />
      )}
      <ChipRow>
        {SECTION_KINDS.map((kind) => {
          const name = getSectionLabel({ name: kind, kind, number: null });
          return (
            <Chip
              key={kind}
              icon="add"
              label={name}
              accessibilityLabel={t('chart.addSection', { name })}
              onPress={() => addSection(kind)}
            />
          );
        })}
        <Chip
          icon="auto-fix-high"
          label={t('chart.convert')}
          disabled={!body.trim()}
          onPress={convertTypedText}
        />
      </ChipRow>
    </View>
  );
}
