import type { ReactElement } from 'react';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';
import { SwipeRow } from './SwipeRow';
import { Touchable } from './Touchable';

interface SwipeLinkRowProps extends RowContentProps {
  onPress: () => void;
  removeLabel: string;
  onRemove: () => void;
}

/** A row that opens a screen, and that a swipe removes from its list. */
export function SwipeLinkRow({
  onPress,
  removeLabel,
  onRemove,
  ...content
}: SwipeLinkRowProps): ReactElement {
  return (
    <SwipeRow action={{ icon: 'close', label: removeLabel, onPress: onRemove }}>
      <Touchable onPress={() => onPress()} className={`${ROW_CLASS_NAME} rounded-card`}>
        <RowContent {...content} />
      </Touchable>
    </SwipeRow>
  );
}
