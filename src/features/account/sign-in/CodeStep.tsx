import { normalizeCode, sessionRequestSchema } from '@stuti/core/accounts/account-schemas';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@stuti/core/accounts/sign-in-rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { showSnackbar } from '@/components/snackbar-store';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';
import { getErrorMessage } from '@/i18n/error-message';
import { useServices } from '@/services/services';
import { getDeviceProfile } from '@/services/session/device-profile';
import { StepHeading } from './StepHeading';
import { useSendCode } from './useSendCode';

export function CodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useServices();
  const form = useValidatedForm({
    schema: sessionRequestSchema,
    initialValues: { email, code: '' },
    translateError: () => t('signIn.codeLength', { length: CODE_LENGTH }),
    async onSubmit(values) {
      await session.signIn({ ...values, initialProfile: getDeviceProfile() });
      showSnackbar(t('signIn.signedIn'));
    },
  });
  const resend = useMutation({
    mutationFn: useSendCode(),
    onSuccess() {
      form.resetForm();
      showSnackbar(t('signIn.codeResent'));
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  const codeField = form.bindText('code');
  // The server's refusal no longer applies once the user starts to correct the code.
  const refusal = codeField.value.length === CODE_LENGTH ? form.submitError : undefined;

  async function changeCode(text: string): Promise<void> {
    const code = normalizeCode(text).slice(0, CODE_LENGTH);
    if (code === form.values.code) return;
    await form.setFieldValue('code', code);
    if (code.length === CODE_LENGTH) form.submit();
  }

  return (
    <>
      <StepHeading
        title={t('signIn.codeHeading')}
        message={t('signIn.codeMessage', { length: CODE_LENGTH, email })}
      />
      <TextField
        value={codeField.value}
        error={codeField.error ?? refusal}
        onChangeText={changeCode}
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeHint', { minutes: CODE_LIFETIME_MINUTES })}
        className="tracking-[6px]"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('common:actions.signIn')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        variant="text"
        label={t('signIn.resendCode')}
        isLoading={resend.isPending}
        onPress={() => resend.mutate(email)}
        className="self-center"
      />
    </>
  );
}
