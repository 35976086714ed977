import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from './ErrorBanner';

interface ButtonRowProps {
  error: Error | null;
  children: ReactNode;
}

/** The buttons of a decision, under the error of the last attempt. */
export function ButtonRow({ error, children }: ButtonRowProps): ReactElement {
  return (
    <>
      <ErrorBanner error={error} />
      <View className="flex-row flex-wrap justify-center gap-2">{children}</View>
    </>
  );
}
