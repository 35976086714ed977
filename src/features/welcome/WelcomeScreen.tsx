import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useHardwareBack } from '@/components/useHardwareBack';
import { updatePreferences } from '@/services/preferences/preferences-store';
import { useLayout } from '@/theme/useLayout';
import { InterfaceLanguageStep } from './InterfaceLanguageStep';
import { SongLanguagesStep } from './SongLanguagesStep';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('welcome');
  const router = useRouter();
  const { isTablet } = useLayout();
  const [isLastStep, setIsLastStep] = useState(false);
  const showPreviousStep = isLastStep ? () => setIsLastStep(false) : undefined;
  useHardwareBack(showPreviousStep);

  function finishWelcome(): void {
    updatePreferences({ hasSeenWelcome: true });
    router.replace('/');
  }

  return (
    <Screen
      // Each step starts at the top of its content.
      key={isLastStep ? 'song-languages' : 'interface-language'}
      title=""
      width="form"
      hasBackButton={isLastStep}
      onBack={showPreviousStep}
      actions={<Button variant="text" label={t('skip')} onPress={finishWelcome} />}
      footer={
        <Button
          label={isLastStep ? t('start') : t('continue')}
          trailingIcon="arrow-forward"
          onPress={isLastStep ? finishWelcome : () => setIsLastStep(true)}
        />
      }
    >
      <View className={clsx('gap-4', isTablet ? 'py-6' : 'grow justify-center')}>
        {isLastStep ? <SongLanguagesStep /> : <InterfaceLanguageStep />}
      </View>
    </Screen>
  );
}
