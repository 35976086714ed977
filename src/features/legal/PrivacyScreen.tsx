import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { LegalSection } from './LegalSection';

const SECTION_NAMES = ['guest', 'member', 'sharing', 'security', 'deletion', 'operator'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('legal');
  const router = useRouter();
  return (
    <Screen title={t('privacy.title')} backHref="/library">
      <Text variant="tagline" color="muted">
        {t('privacy.summary')}
      </Text>
      {SECTION_NAMES.map((name) => (
        <LegalSection key={name} title={t(`privacy.${name}`)} body={t(`privacy.${name}Body`)} />
      ))}
      <Button
        variant="tonal"
        label={t('privacy.manage')}
        onPress={() => router.dismissTo('/account')}
        className="self-start"
      />
    </Screen>
  );
}
