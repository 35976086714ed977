import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { getErrorMessage } from '@/i18n/error-message';

/** The buttons of a decision, under the error of the last attempt. */
export function ButtonRow({
  error,
  children,
}: {
  error: Error | null;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <View className="flex-row flex-wrap justify-center gap-2">{children}</View>
    </>
  );
}
