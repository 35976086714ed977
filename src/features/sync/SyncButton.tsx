import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { useSession } from '@/services/session/useSession';
import { useSyncSummary } from './useSyncSummary';

/** Shows the sync state in an app bar, where a change of state moves no content. */
export function SyncButton(): ReactElement | null {
  const { user } = useSession();
  const summary = useSyncSummary();
  return user && <IconButton {...summary} color="muted" onPress={() => router.push('/sync')} />;
}
