import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { updatePreferences } from '@/services/preferences/preferences-store';
import { InterfaceLanguageStep } from './InterfaceLanguageStep';
import { SongLanguagesStep } from './SongLanguagesStep';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('welcome');
  const router = useRouter();
  const [isLastStep, setIsLastStep] = useState(false);

  useEffect(() => {
    if (!isLastStep || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsLastStep(false);
      return true;
    });
    return () => subscription.remove();
  }, [isLastStep]);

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
      onBack={() => setIsLastStep(false)}
      actions={<Button variant="text" label={t('skip')} onPress={finishWelcome} />}
      footer={
        <Button
          label={isLastStep ? t('start') : t('continue')}
          trailingIcon="arrow-forward"
          onPress={isLastStep ? finishWelcome : () => setIsLastStep(true)}
        />
      }
    >
      <View className="grow justify-center gap-4">
        {isLastStep ? <SongLanguagesStep /> : <InterfaceLanguageStep />}
      </View>
    </Screen>
  );
}
