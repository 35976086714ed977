import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { updatePreferences, usePreferences } from '@/services/preferences/preferences-store';
import { ScriptControl } from './ScriptControl';
import type { SongReading } from './useSongReading';

/** Sets one song's script, and offers to make it the default. */
export function SongScriptControl({ reading }: { reading: SongReading }): ReactElement {
  const { t } = useTranslation('song');
  const defaultScript = usePreferences((preferences) => preferences.lyricScript);
  return (
    <View>
      <ScriptControl value={reading.script} onChange={reading.setScript} />
      {reading.script !== defaultScript && (
        <Button
          variant="text"
          label={t('script.makeDefault')}
          onPress={() => updatePreferences({ lyricScript: reading.script })}
        />
      )}
    </View>
  );
}
