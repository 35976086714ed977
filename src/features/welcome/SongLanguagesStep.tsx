import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { SONG_LANGUAGES } from '@/i18n/languages';
import { useLanguageName } from '@/i18n/useLanguageName';
import { toggleSongLanguage, usePreferences } from '@/services/preferences/preferences-store';
import { LanguageTile } from './LanguageTile';
import { ScriptChoice } from './ScriptChoice';

export function SongLanguagesStep(): ReactElement {
  const { t } = useTranslation('welcome');
  const getLanguageName = useLanguageName();
  const songLanguages = usePreferences((preferences) => preferences.songLanguages);

  return (
    <>
      <View className="gap-2">
        <Text role="heading" variant="headline">
          {t('songLanguages')}
        </Text>
        <Text color="muted">{t('songLanguagesHint')}</Text>
      </View>
      <View role="group" aria-label={t('songLanguages')} className="-m-1 flex-row flex-wrap">
        {SONG_LANGUAGES.map((language) => (
          <LanguageTile
            key={language}
            role="checkbox"
            name={getLanguageName(language)}
            isSelected={songLanguages.includes(language)}
            onPress={() => toggleSongLanguage(language)}
          />
        ))}
      </View>
      <ScriptChoice />
    </>
  );
}
