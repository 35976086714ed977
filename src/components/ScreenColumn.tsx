import { LAYOUT } from '@stuti/tokens';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const COLUMN_MAX_WIDTHS = {
  form: LAYOUT.formMaxWidth,
  content: LAYOUT.contentMaxWidth,
  columns: LAYOUT.columnsMaxWidth,
  full: LAYOUT.fullMaxWidth,
};

export type ScreenWidth = keyof typeof COLUMN_MAX_WIDTHS;

/** The centred column that a screen's bars and content share. */
export function ScreenColumn({
  width,
  className,
  ...props
}: ViewProps & { width: ScreenWidth }): ReactElement {
  return (
    <View
      {...props}
      className={clsx('w-full self-center', className)}
      style={{ maxWidth: COLUMN_MAX_WIDTHS[width] }}
    />
  );
}
