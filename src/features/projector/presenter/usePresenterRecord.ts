import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useSession } from '@/services/session/useSession';
import { loadPresenterRecord, type PresenterRecord } from './presenter-storage';

/** The account's stored record, read when the screen gains focus. Undefined while it loads. */
export function usePresenterRecord(): PresenterRecord | null | undefined {
  const { accountId, isRestored } = useSession();
  const [records, setRecords] = useState<Record<string, PresenterRecord | null>>({});

  useFocusEffect(
    useCallback(() => {
      if (!isRestored) return;
      void loadPresenterRecord(accountId).then((record) => setRecords({ [accountId]: record }));
    }, [accountId, isRestored]),
  );

  return records[accountId];
}
