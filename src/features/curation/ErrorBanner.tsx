import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { getErrorMessage } from '@/i18n/error-message';

export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  return error && <Banner tone="error" message={getErrorMessage(error)} />;
}
