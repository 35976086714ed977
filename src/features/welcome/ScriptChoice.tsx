import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { ScriptControl } from '@/features/song/ScriptControl';
import { updatePreferences, usePreferences } from '@/services/preferences/preferences-store';

export function ScriptChoice(): ReactElement {
  const { t } = useTranslation(['welcome', 'account']);
  const lyricScript = usePreferences((preferences) => preferences.lyricScript);
  return (
    <View className="mt-2 gap-2">
      <Text variant="eyebrow" color="muted">
        {t('account:script.label')}
      </Text>
      <ScriptControl
        value={lyricScript}
        onChange={(script) => updatePreferences({ lyricScript: script })}
      />
      <Text variant="small" color="muted">
        {t('scriptHint')}
      </Text>
    </View>
  );
}
