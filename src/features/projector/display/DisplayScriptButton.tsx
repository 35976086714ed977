import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/OptionSheet';
import { useDisplaySettings } from './display-settings-store';

export function DisplayScriptButton(): ReactElement {
  const { t } = useTranslation(['projector', 'song']);
  const { script } = useDisplaySettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    { value: null, label: t('display.hostScript') },
    { value: 'native', label: t('song:script.native') },
    { value: 'latin', label: t('song:script.latin') },
    { value: 'both', label: t('song:script.both') },
  ] as const;

  return (
    <>
      <IconButton
        icon="translate"
        label={t('display.script')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title={t('display.script')}
        options={options}
        value={script}
        onChange={(value) => useDisplaySettings.setState({ script: value })}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
