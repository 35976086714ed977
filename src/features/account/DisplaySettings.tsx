import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { ThemeSheet } from '@/components/ThemeSheet';
import { useThemeLabel } from '@/components/useThemeLabel';
import { updatePreferences, usePreferences } from '@/services/preferences/preferences-store';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const preferences = usePreferences();
  const themeLabel = useThemeLabel();
  const [isThemeSheetOpen, setIsThemeSheetOpen] = useState(false);
  return (
    <ListGroup title={t('display.title')}>
      <ChoiceRow
        icon="music-note"
        title={t('accidentals.label')}
        options={[
          { value: null, label: t('accidentals.automatic') },
          { value: 'sharp', label: t('accidentals.sharp'), description: 'C♯ · F♯ · G♯' },
          { value: 'flat', label: t('accidentals.flat'), description: 'D♭ · G♭ · A♭' },
        ]}
        value={preferences.accidentalPref}
        onChange={(accidentalPref) => updatePreferences({ accidentalPref })}
      />
      <ListRow
        icon="palette"
        title={t('common:theme.title')}
        value={themeLabel}
        onPress={() => setIsThemeSheetOpen(true)}
      />
      <ThemeSheet isOpen={isThemeSheetOpen} onClose={() => setIsThemeSheetOpen(false)} />
      <SwitchRow
        icon="vibration"
        title={t('display.haptics')}
        value={preferences.isHapticsEnabled}
        onChange={(isHapticsEnabled) => updatePreferences({ isHapticsEnabled })}
      />
    </ListGroup>
  );
}
