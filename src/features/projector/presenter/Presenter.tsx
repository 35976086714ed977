import type { PresentationPlan } from '@stuti/core/projector/presentation';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useGoBack } from '@/components/useGoBack';
import { useScreenAwake } from '@/services/device/useScreenAwake';
import { useSession } from '@/services/session/useSession';
import { useFullScreen } from '../stage/useFullScreen';
import { useSlideKeys } from '../useSlideKeys';
import { windowChannel } from '../window-channel';
import {
  removePresenterRecord,
  savePresenterRecord,
  type PresenterRecord,
} from './presenter-storage';
import { PresenterConsole } from './PresenterConsole';
import { PresenterStage } from './PresenterStage';
import { useHostedSession } from './useHostedSession';
import { usePresentation } from './usePresentation';
import { useSecondWindow } from './useSecondWindow';

interface PresenterProps {
  plan: PresentationPlan;
  record: PresenterRecord | null;
  startItemId?: string;
}

/** Runs a presentation on this device, and feeds it to the session and the second window. */
export function Presenter({ plan, record, startItemId }: PresenterProps): ReactElement {
  const { accountId } = useSession();
  const goBack = useGoBack();
  const control = usePresentation(plan, record?.presentation, startItemId);
  const { presentation, frame, runCommand } = control;
  const hosting = useHostedSession(frame?.state ?? null, plan.setlistId, record?.session ?? null);
  const fullScreen = useFullScreen();
  useScreenAwake();
  useSlideKeys(runCommand);
  useSecondWindow(frame, runCommand);

  const hasOutdatedJoinCode =
    presentation.joinCode && presentation.joinCode !== hosting.session?.code;
  if (hasOutdatedJoinCode) control.updatePresentation({ joinCode: null });

  useEffect(
    () => savePresenterRecord(accountId, { presentation, session: hosting.session }),
    [accountId, presentation, hosting.session],
  );

  useEffect(() => {
    // A reload must resume from the current slide, and not from the first item shown.
    if (startItemId) router.setParams({ item: undefined });
  }, [startItemId]);

  async function endPresentation(): Promise<void> {
    windowChannel?.postMessage({ type: 'end' });
    await hosting.endSession();
    await removePresenterRecord(accountId);
    goBack();
  }

  if (fullScreen.isFullScreen) return <PresenterStage control={control} fullScreen={fullScreen} />;
  return (
    <PresenterConsole
      control={control}
      hosting={hosting}
      fullScreen={fullScreen}
      onEnd={endPresentation}
    />
  );
}
