import { UI_LANGUAGES } from '@stuti/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { getDeviceLanguage } from '@/i18n/i18n';
import { UI_LANGUAGE_NAMES } from '@/i18n/languages';
import { updatePreferences, usePreferences } from '@/services/preferences/preferences-store';
import { SongLanguagesRow } from './SongLanguagesRow';

const UI_LANGUAGE_OPTIONS = UI_LANGUAGES.map((value) => ({
  value,
  label: UI_LANGUAGE_NAMES[value],
}));

export function LanguageSettings(): ReactElement {
  const { t } = useTranslation('account');
  const preferences = usePreferences();
  return (
    <ListGroup title={t('languages.title')}>
      <ChoiceRow
        icon="language"
        title={t('languages.interface')}
        options={UI_LANGUAGE_OPTIONS}
        value={preferences.uiLanguage ?? getDeviceLanguage()}
        onChange={(uiLanguage) => updatePreferences({ uiLanguage })}
      />
      <SongLanguagesRow />
      <ChoiceRow
        icon="translate"
        title={t('script.label')}
        options={[
          { value: 'native', label: t('script.native'), description: 'स्तुति' },
          { value: 'latin', label: t('script.latin'), description: 'stuti' },
          { value: 'both', label: t('script.both'), description: 'स्तुति · stuti' },
        ]}
        value={preferences.lyricScript}
        onChange={(lyricScript) => updatePreferences({ lyricScript })}
      />
    </ListGroup>
  );
}
