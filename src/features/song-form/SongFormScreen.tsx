import { SONG_DRAFT_FIELDS } from '@stuti/types';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { i18n } from '@/i18n/i18n';
import { useLayout } from '@/theme/useLayout';
import { ChartEditor, type ChartTool } from './chart/ChartEditor';
import { ChartPreview } from './ChartPreview';
import { DetailFields } from './DetailFields';
import { LanguageField } from './LanguageField';
import type { SongForm } from './song-form-values';

interface SongFormScreenProps {
  title: string;
  form: SongForm;
  submitLabel: string;
  onSubmit: () => void;
  backHref?: Href;
  /** With "chords", the lyrics come before the other fields. */
  initialTool?: ChartTool;
  /** Rendered above the fields. */
  notice?: ReactNode;
  /** Further fields, rendered under the title and the language. */
  children?: ReactNode;
}

/** The footer repeats the first error, because its field may be scrolled out of view. */
function describeFirstError({ errors, submitCount }: SongForm): string | undefined {
  const [firstError] = submitCount > 0 ? Object.entries(errors) : [];
  if (!firstError) return undefined;
  const [name, message] = firstError;
  const field = SONG_DRAFT_FIELDS.find((draftField) => draftField === name);
  return field ? `${i18n.t(`submissions:fields.${field}`)} · ${message}` : String(message);
}

export function SongFormScreen(props: SongFormScreenProps): ReactElement {
  const { form, initialTool = 'text' } = props;
  const { t } = useTranslation('submissions');
  const { isWide } = useLayout();
  const errorMessage = describeFirstError(form) ?? form.submitError;
  const language = form.bindText('language');

  const requiredFields = (
    <>
      <TextField {...form.bindText('title')} label={t('fields.title')} autoCapitalize="words" />
      <LanguageField
        value={language.value}
        error={language.error}
        onChange={language.onChangeText}
      />
      {props.children}
    </>
  );
  const preview = <ChartPreview body={form.values.body} language={language.value} />;
  const footer = (
    <View className="w-full max-w-content gap-2 self-center">
      <ErrorBanner error={errorMessage} />
      <Button label={props.submitLabel} isLoading={form.isSubmitting} onPress={props.onSubmit} />
    </View>
  );

  return (
    <Screen
      title={props.title}
      backHref={props.backHref}
      width={isWide ? 'full' : 'content'}
      footer={footer}
    >
      <View className="flex-row justify-center gap-6">
        <View className="max-w-content flex-1 gap-4">
          {props.notice}
          {initialTool === 'text' && requiredFields}
          <ChartEditor form={form} initialTool={initialTool} />
          {!isWide && preview}
          {initialTool === 'chords' && requiredFields}
          <DetailFields form={form} />
        </View>
        {isWide && (
          <View className="max-w-form flex-1 self-start web:sticky web:top-0">{preview}</View>
        )}
      </View>
    </Screen>
  );
}
