import { typedCodeSchema } from '@stuti/core/projector/session-schemas';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useValidatedForm } from '@/components/useValidatedForm';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation('projector');
  const router = useRouter();
  const form = useValidatedForm<{ code: string; view: 'display' | 'band' }>({
    schema: typedCodeSchema,
    initialValues: { code: '', view: 'display' },
    translateError: () => t('join.invalidCode'),
    onSubmit: (values) => router.push(`/${values.view}/${typedCodeSchema.cast(values).code}`),
  });
  const viewOptions = [
    { value: 'display', label: t('join.lyrics'), icon: 'tv' },
    { value: 'band', label: t('join.band'), icon: 'music-note' },
  ] as const;

  return (
    <Screen
      title={t('join.title')}

      width="form"
      footer={<Button label={t('join.action')} onPress={form.submit} />}
    >
      <Text color="muted">{t('join.message')}</Text>
      <OfflineNotice message={t('join.offline')} />
      <TextField
        label={t('session.code')}
        {...form.bindText('code')}
        isMonospace
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SegmentedControl label={t('join.view')} options={viewOptions} {...form.bindValue('view')} />
    </Screen>
  );
}
