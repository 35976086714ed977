import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { useCatalogLanguages } from '@/features/search/useCatalogLanguages';
import { useLanguageName } from '@/i18n/useLanguageName';
import {
  toggleSongLanguage,
  updatePreferences,
  usePreferences,
} from '@/services/preferences/preferences-store';

/** Edits the preferred song languages. */
export function LanguageChips(): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const getLanguageName = useLanguageName();
  const selectedCodes = usePreferences((preferences) => preferences.songLanguages);
  // The saved selection comes first so that it is visible, but a chip does not move when tapped.
  const [initialCodes] = useState(selectedCodes);
  const codes = [...new Set([...initialCodes, ...useCatalogLanguages(selectedCodes)])];

  return (
    <ChipRow label={t('language')}>
      <Chip
        label={t('common:allLanguages')}
        isSelected={selectedCodes.length === 0}
        onPress={() => updatePreferences({ songLanguages: [] })}
      />
      {codes.map((code) => (
        <Chip
          key={code}
          label={getLanguageName(code)}
          isSelected={selectedCodes.includes(code)}
          onPress={() => toggleSongLanguage(code)}
        />
      ))}
    </ChipRow>
  );
}
