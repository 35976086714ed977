import { groupSetlists, type SetlistGroup } from '@stuti/core/setlists/setlist-groups';
import { formatISO } from 'date-fns/formatISO';
import { useMemo } from 'react';
import { useToday } from '@/services/device/useToday';
import { useSetlists } from '@/services/sync/useSetlists';

export function useSetlistGroups(): SetlistGroup[] {
  const { setlists } = useSetlists();
  const today = formatISO(useToday(), { representation: 'date' });
  return useMemo(() => groupSetlists(setlists, today), [setlists, today]);
}
