import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FieldRow } from '@/components/FieldRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { DraftNotice } from '@/features/song-form/DraftNotice';
import { LanguageField } from '@/features/song-form/LanguageField';
import { SimilarSongs } from '../SimilarSongs';
import { RecentSuggestions } from './RecentSuggestions';
import { useSuggestionForm } from './useSuggestionForm';

export function SuggestScreen(): ReactElement {
  const { t } = useTranslation('submissions');
  const { title = '' } = useLocalSearchParams();
  const { form, lookupResult, isSending, sendSuggestion } = useSuggestionForm(String(title));
  const { matches } = lookupResult;

  function bindPrefilledText(name: 'artist' | 'year'): Omit<TextFieldProps, 'label'> {
    const binding = form.bindText(name);
    if (form.values[name] !== null) return binding;
    const value = String(lookupResult[name] ?? '');
    // Focusing takes the field over, so that a late lookup cannot write into the user's typing.
    return { ...binding, value, onFocus: () => binding.onChangeText(value) };
  }

  const footer = (
    <>
      <ErrorBanner error={form.submitError} />
      <Button
        variant={matches.length > 0 ? 'outlined' : 'filled'}
        label={t(matches.length > 0 ? 'suggest.submitAnyway' : 'suggest.submit')}
        isLoading={isSending}
        onPress={sendSuggestion}
      />
    </>
  );

  return (
    <Screen title={t('suggest.title')} backHref="/library" width="form" footer={footer}>
      <Text color="muted">{t('suggest.intro')}</Text>
      <DraftNotice form={form} />
      <TextField {...form.bindText('title')} label={t('fields.title')} autoCapitalize="words" />
      <TextField
        {...bindPrefilledText('artist')}
        label={t('suggest.artist')}
        autoCapitalize="words"
      />
      <SimilarSongs title={t('suggest.mayExist')} songs={matches} />
      <FieldRow>
        <LanguageField {...form.bindValue('language')} />
        <TextField {...bindPrefilledText('year')} label={t('fields.year')} inputMode="numeric" />
      </FieldRow>
      <TextField {...form.bindText('note')} label={t('suggest.note')} multiline numberOfLines={2} />
      <TextField
        {...form.bindText('lyrics')}
        label={t('suggest.lyrics')}
        multiline
        numberOfLines={4}
      />
      <RecentSuggestions />
    </Screen>
  );
}
