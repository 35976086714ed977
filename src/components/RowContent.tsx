import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The current setting. It moves under the title when the two do not fit on one line. */
  value?: string;
  isDestructive?: boolean;
}

export const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-4 px-4 py-3';

/** The icon and text of a list, switch or option row. */
export function RowContent({
  title,
  subtitle,
  icon,
  value,
  isDestructive,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text color={isDestructive ? 'error' : 'ink'} className="min-w-0 shrink">
            {title}
          </Text>
          {value ? (
            <Text variant="small" color="muted" className="min-w-0 shrink">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}
