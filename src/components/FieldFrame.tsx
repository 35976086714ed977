import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldFrameProps {
  isFocused?: boolean;
  error?: string;
  hint?: string;
  /** The id that the input's `aria-describedby` refers to. */
  messageId?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The outline of a form field, with its hint or error underneath. */
export function FieldFrame({
  isFocused,
  error,
  hint,
  messageId,
  trailing,
  children,
}: FieldFrameProps): ReactElement {
  const message = error || hint;
  const validBorder = isFocused ? 'border-primary' : 'border-outline';
  useAnnouncement(error);

  return (
    <View className="gap-1">
      <View
        className={clsx(
          'flex-row items-center rounded-field bg-card',
          // The padding offsets the thinner border, so focusing moves nothing.
          isFocused ? 'border-2' : 'border p-px',
          error ? 'border-error' : validBorder,
        )}
      >
        <View className="flex-1">{children}</View>
        {trailing}
      </View>
      {message ? (
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'muted'}
          className="px-4"
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
