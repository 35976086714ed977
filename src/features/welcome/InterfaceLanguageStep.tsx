import { UI_LANGUAGES } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { UI_LANGUAGE_NAMES } from '@/i18n/languages';
import { updatePreferences, usePreferences } from '@/services/preferences/preferences-store';
import { LanguageTile } from './LanguageTile';

export function InterfaceLanguageStep(): ReactElement {
  const { t, i18n } = useTranslation('welcome');
  const selectedLanguage = usePreferences((preferences) => preferences.uiLanguage) ?? i18n.language;

  return (
    <>
      <Logo size={72} />
      <View className="gap-2">
        <Text role="heading" variant="hero">
          {t('title')}
        </Text>
        <Text variant="tagline" color="muted">
          {t('tagline')}
        </Text>
      </View>
      <Text variant="eyebrow" color="muted" className="mt-4">
        {t('interfaceLanguage')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('interfaceLanguage')}
        className="-m-1 flex-row flex-wrap"
      >
        {UI_LANGUAGES.map((language) => (
          <LanguageTile
            key={language}
            role="radio"
            name={UI_LANGUAGE_NAMES[language]}
            isSelected={language === selectedLanguage}
            onPress={() => updatePreferences({ uiLanguage: language })}
          />
        ))}
      </View>
    </>
  );
}
