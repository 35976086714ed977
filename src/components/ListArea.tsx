import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListLayoutContext } from './list-layout';
import { COLUMN_MAX_WIDTHS, ScreenColumn, type ScreenWidth } from './ScreenColumn';

interface ListAreaProps {
  width: ScreenWidth;
  children: ReactNode;
}

/** The centred column of a screen whose list scrolls by itself. */
export function ListArea({ width, children }: ListAreaProps): ReactElement {
  const [sideMargin, setSideMargin] = useState(0);
  const columnCount = width === 'columns' ? 2 : 1;
  const layout = useMemo(() => ({ columnCount, sideMargin }), [columnCount, sideMargin]);

  function updateSideMargin(screenWidth: number): void {
    // A browser measures a covered screen as 0.
    if (screenWidth === 0) return;
    setSideMargin(Math.max(0, Math.floor((screenWidth - COLUMN_MAX_WIDTHS[width]) / 2)));
  }

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => updateSideMargin(nativeEvent.layout.width)}
    >
      <ScreenColumn width={width} className="flex-1">
        <ListLayoutContext value={layout}>{children}</ListLayoutContext>
      </ScreenColumn>
    </View>
  );
}
