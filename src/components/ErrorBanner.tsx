import type { ReactElement } from 'react';
import { getErrorMessage } from '@/i18n/error-message';
import { Banner } from './Banner';

interface ErrorBannerProps {
  /** A string is a message that is already translated, such as a form's `submitError`. */
  error: Error | string | null | undefined;
}

export function ErrorBanner({ error }: ErrorBannerProps): ReactElement | null {
  if (!error) return null;
  return (
    <Banner tone="error" message={typeof error === 'string' ? error : getErrorMessage(error)} />
  );
}
