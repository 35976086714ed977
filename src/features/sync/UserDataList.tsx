import { LAYOUT } from '@stuti/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ROW_GAP } from '@/components/list-layout';
import { Skeleton } from '@/components/Skeleton';
import { VirtualList } from '@/components/VirtualList';
import { useSession } from '@/services/session/useSession';
import { useIsUserDataLoaded } from '@/services/sync/useSyncEngine';
import { useSyncStatus } from '@/services/sync/useSyncStatus';

/** Lets the last row scroll clear of a floating button or a snackbar. */
const BOTTOM_PADDING = 88;

interface UserDataListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactNode;
  getRowKey: (row: Row) => string;
  /** A heading spans every column. */
  isHeading?: (row: Row) => boolean;
  header: ReactNode;
  empty: ReactNode;
}

/** A member's list is known to be empty only after the server has responded once. */
function EmptyContent({ children }: { children: ReactNode }): ReactNode {
  const { user } = useSession();
  const isLoaded = useIsUserDataLoaded();
  const { hasSynced, syncError } = useSyncStatus();
  if (isLoaded && (hasSynced || !user)) return children;
  return syncError ? null : <Skeleton />;
}

/** A list of cards that is rendered from the device's copy of the user's data. */
export function UserDataList<Row>({
  rows,
  renderRow,
  getRowKey,
  isHeading,
  header,
  empty,
}: UserDataListProps<Row>): ReactElement {
  return (
    <VirtualList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item }) => <>{renderRow(item)}</>}
      overrideItemLayout={(layout, row, _index, columnCount) => {
        layout.span = isHeading?.(row) ? columnCount : 1;
      }}
      rowGap={ROW_GAP}
      paddingHorizontal={LAYOUT.gutter}
      paddingBottom={BOTTOM_PADDING}
      ListHeaderComponent={<View className="gap-2 pb-2">{header}</View>}
      ListEmptyComponent={
        <View className="pt-3">
          <EmptyContent>{empty}</EmptyContent>
        </View>
      }
    />
  );
}
