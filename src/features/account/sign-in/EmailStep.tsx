import { codeRequestSchema, emailSchema } from '@stuti/core/accounts/account-schemas';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';
import { useSession } from '@/services/session/useSession';
import { StepHeading } from './StepHeading';
import { useSendCode } from './useSendCode';

interface EmailStepProps {
  initialEmail: string;
  onContinue: (email: string) => void;
}

export function EmailStep({ initialEmail, onContinue }: EmailStepProps): ReactElement {
  const { t } = useTranslation(['account', 'legal']);
  const router = useRouter();
  const { isExpired } = useSession();
  const sendCode = useSendCode();
  const form = useValidatedForm({
    schema: codeRequestSchema,
    initialValues: { email: initialEmail },
    async onSubmit(values) {
      const email = emailSchema.cast(values.email);
      await sendCode(email);
      onContinue(email);
    },
  });

  function continueWithoutSending(): void {
    const { email } = form.values;
    if (emailSchema.isValidSync(email)) onContinue(emailSchema.cast(email));
    else void form.setFieldTouched('email');
  }

  return (
    <>
      <StepHeading
        title={t(isExpired ? 'signIn.expiredHeading' : 'signIn.emailHeading')}
        message={t(isExpired ? 'expired' : 'signIn.emailMessage')}
      />
      <TextField
        {...form.bindText('email')}
        label={t('signIn.emailLabel')}
        hint={t(isExpired ? 'signIn.lockedEmailHint' : 'signIn.emailHint')}
        // Another address would replace the member on this device, with their unsent edits.
        readOnly={isExpired}
        autoFocus={!isExpired}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <ErrorBanner error={form.submitError} />
      <Button label={t('signIn.sendCode')} isLoading={form.isSubmitting} onPress={form.submit} />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <Button variant="text" label={t('signIn.haveCode')} onPress={continueWithoutSending} />
        <Button
          variant="text"
          label={t('legal:privacy.title')}
          onPress={() => router.push('/privacy')}
        />
      </View>
    </>
  );
}
