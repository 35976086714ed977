import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListLayoutContext } from './list-layout';

interface ListAreaProps {
  maxWidth: number;
  columnCount: number;
  children: ReactNode;
}

/** The centred column of a screen whose list scrolls by itself. */
export function ListArea({ maxWidth, columnCount, children }: ListAreaProps): ReactElement {
  const [sideMargin, setSideMargin] = useState(0);
  const layout = useMemo(() => ({ columnCount, sideMargin }), [columnCount, sideMargin]);

  function updateSideMargin(width: number): void {
    // A browser measures a covered screen as 0.
    if (width > 0) setSideMargin(Math.max(0, Math.floor((width - maxWidth) / 2)));
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => updateSideMargin(nativeEvent.layout.width)}
    >
      <View className="w-full flex-1 self-center" style={{ maxWidth }}>
        <ListLayoutContext value={layout}>{children}</ListLayoutContext>
      </View>
    </View>
  );
}
