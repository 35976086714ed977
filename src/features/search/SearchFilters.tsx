import { SEARCH_SCOPES } from '@stuti/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { OptionSheet } from '@/components/OptionSheet';
import { useLanguageName } from '@/i18n/useLanguageName';
import { useCatalogLanguages } from './useCatalogLanguages';
import type { SearchForm } from './useSearchForm';

export function SearchFilters({ form }: { form: SearchForm }): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const getLanguageName = useLanguageName();
  const { language } = form.criteria;
  const languageCodes = useCatalogLanguages(language ? [language] : []);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ChipRow label={t('filters')}>
        <Chip
          label={language ? getLanguageName(language) : t('language')}
          isSelected={language !== null}
          trailingIcon="arrow-drop-down"
          onPress={() => setIsSheetOpen(true)}
        />
        <View className="h-6 w-px bg-outline/50" />
        {SEARCH_SCOPES.map((scope) => (
          <Chip
            key={scope}
            label={t(`scopes.${scope}`)}
            isSelected={scope === form.criteria.scope}
            onPress={() => form.submit({ scope })}
          />
        ))}
      </ChipRow>
      <OptionSheet
        title={t('language')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        options={[
          { value: null, label: t('common:allLanguages') },
          ...languageCodes.map((code) => ({ value: code, label: getLanguageName(code) })),
        ]}
        value={language}
        onChange={(code) => form.submit({ language: code })}
      />
    </>
  );
}
