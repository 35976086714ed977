import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { useGoBack } from '@/components/useGoBack';
import { useHardwareBack } from '@/components/useHardwareBack';
import { useSession } from '@/services/session/useSession';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, isExpired } = useSession();
  const [email, setEmail] = useState(user?.email ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');
  const leaveScreen = useEffectEvent(useGoBack());
  const shouldLeave = useIsFocused() && user !== null && !isExpired;
  const showPreviousStep = step === 'code' ? () => setStep('email') : undefined;
  useHardwareBack(showPreviousStep);

  useEffect(() => {
    if (shouldLeave) leaveScreen();
  }, [shouldLeave]);

  function showCodeStep(enteredEmail: string): void {
    setEmail(enteredEmail);
    setStep('code');
  }

  return (
    <Screen title={t('actions.signIn')} width="form" onBack={showPreviousStep}>
      <OfflineNotice message={t('offline.message')} />
      {step === 'email' ? (
        <EmailStep initialEmail={email} onContinue={showCodeStep} />
      ) : (
        <CodeStep email={email} />
      )}
    </Screen>
  );
}
