import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/i18n/error-message';
import { Banner } from './Banner';

interface RetryBannerProps {
  error: unknown;
  onRetry: () => void;
}

export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
