import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { SONG_LANGUAGES } from '@/i18n/languages';
import { useLanguageName } from '@/i18n/useLanguageName';
import {
  toggleSongLanguage,
  updatePreferences,
  usePreferences,
} from '@/services/preferences/preferences-store';

export function SongLanguagesRow(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const getLanguageName = useLanguageName();
  const songLanguages = usePreferences((preferences) => preferences.songLanguages);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="library-music"
        title={t('languages.songs')}
        value={songLanguages.map(getLanguageName).join(', ') || t('common:allLanguages')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('languages.songs')}
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
      >
        <View className="-mx-3">
          <OptionRow
            isMultiple
            label={t('common:allLanguages')}
            isSelected={songLanguages.length === 0}
            onPress={() => updatePreferences({ songLanguages: [] })}
          />
          {[...new Set([...SONG_LANGUAGES, ...songLanguages])].map((language) => (
            <OptionRow
              key={language}
              isMultiple
              label={getLanguageName(language)}
              isSelected={songLanguages.includes(language)}
              onPress={() => toggleSongLanguage(language)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
