import { MAX_QUERY_LENGTH } from '@stuti/core/sync/history';
import { clsx } from 'clsx';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/theme/theme-context';
import { useScriptFont } from '@/theme/useScriptFont';
import type { SearchForm } from './useSearchForm';

interface SearchFieldProps {
  form: SearchForm;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function SearchField({ form, autoFocus, onSubmit }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('search');
  const { colors, isDark } = useTheme();
  const { scope } = form.criteria;
  const placeholder = t(`placeholders.${scope}`);
  const { fontFamily, script } = useScriptFont(form.text || placeholder, 'sans');
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = form.text === '';

  // Only an empty box takes focus, so the keyboard does not cover results on return from a song.
  useFocusEffect(
    useCallback(() => {
      if (!autoFocus || !isEmpty) return undefined;
      const frame = requestAnimationFrame(() => inputRef.current?.focus());
      return () => cancelAnimationFrame(frame);
    }, [autoFocus, isEmpty]),
  );

  return (
    <View
      className={clsx(
        'min-h-14 flex-row items-center rounded-sheet border-2 bg-card pl-4',
        isFocused ? 'border-primary' : 'border-border',
        isEmpty ? 'pr-4' : 'pr-1',
      )}
    >
      <Icon name="search" color="primary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('fieldLabel')}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        inputMode={scope === 'year' ? 'numeric' : 'text'}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        // Autocorrect would turn romanized lyrics into English words.
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        className={clsx(
          'min-h-target min-w-0 flex-1 bg-card pl-3 text-ink web:outline-none web:placeholder-shown:text-ink',
          // A line height would misalign the text of an input on iOS.
          'text-[1rem]',
          script === 'latin' ? 'web:text-body' : 'web:text-body-indic',
        )}
        style={{ fontFamily }}
      />
      {!isEmpty && (
        <IconButton
          icon="close"
          color="muted"
          label={t('clear')}
          onPress={() => form.submit({ query: '' })}
        />
      )}
    </View>
  );
}
