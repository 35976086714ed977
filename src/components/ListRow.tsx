import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  disabled?: boolean;
  /** Rendered beside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, disabled, trailing, ...content }: ListRowProps): ReactElement {
  const className = clsx(ROW_CLASS_NAME, 'flex-1 rounded-card');
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable disabled={disabled} onPress={() => onPress()} className={className}>
          <RowContent {...content} />
          {!trailing && !content.isDestructive && (
            <Icon name="chevron-right" size={20} color="outline" />
          )}
        </Touchable>
      ) : (
        <View className={className}>
          <RowContent {...content} />
        </View>
      )}
      {trailing ? <View className="flex-row items-center pr-2">{trailing}</View> : null}
    </View>
  );
}
