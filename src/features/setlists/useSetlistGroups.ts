import { groupSetlists, type SetlistGroup } from '@stuti/core/setlists/setlist-groups';
import { formatISO } from 'date-fns/formatISO';
import { useMemo } from 'react';
import { useSetlists } from '@/services/sync/useSetlists';

export function useSetlistGroups(): SetlistGroup[] {
  const { setlists } = useSetlists();
  const today = formatISO(new Date(), { representation: 'date' });
  return useMemo(() => groupSetlists(setlists, today), [setlists, today]);
}
