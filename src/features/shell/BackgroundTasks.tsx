import type { ReactElement } from 'react';
import { HardwareKeyboard } from '@/components/keyboard/HardwareKeyboard';
import { useDeletionNotice } from '@/features/account/useDeletionNotice';
import { SyncManager } from '@/features/sync/SyncManager';
import { useDownloadUpdates } from '@/services/downloads/useDownloadUpdates';
import { useProfileSync } from '@/services/session/useProfileSync';

/** Work that continues whichever screen is open. Renders nothing. */
export function BackgroundTasks(): ReactElement {
  useProfileSync();
  useDeletionNotice();
  useDownloadUpdates();
  return (
    <>
      <SyncManager />
      <HardwareKeyboard />
    </>
  );
}
