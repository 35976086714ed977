import type { SlideState } from '@stuti/core/projector/projector-state';
import { SESSION_LIFETIME_MS } from '@stuti/core/projector/session-code';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  startSessionHost,
  type HostStatus,
  type SessionHost,
} from '@/services/realtime/session-host';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/useSession';
import type { HostedSession } from './presenter-storage';

/** A smaller difference from the server's expiry is network delay, and not worth a render. */
const EXPIRY_TOLERANCE_MS = 10_000;

export interface Hosting {
  /** False for a guest, and for a member who must sign in again. */
  canHost: boolean;
  session: HostedSession | null;
  status: HostStatus;
  /** Ends the current session, if there is one, and creates another. */
  renewSession(): Promise<void>;
  endSession(): Promise<void>;
}

/** Hosts a session for a member, and publishes each `state` to it. */
export function useHostedSession(
  state: SlideState | null,
  setlistId: string | null,
  storedSession: HostedSession | null,
): Hosting {
  const { realtime } = useServices();
  const { user, isExpired } = useSession();
  const canHost = user !== null && !isExpired;
  const [session, setSession] = useState(storedSession);
  const [status, setStatus] = useState<HostStatus>({ phase: 'connecting' });
  const [renewalCount, setRenewalCount] = useState(0);
  const host = useRef<SessionHost>(null);

  function updateExpiry(expiresAt: number): void {
    setSession((current) => {
      const hasChanged = current && Math.abs(current.expiresAt - expiresAt) > EXPIRY_TOLERANCE_MS;
      return hasChanged ? { ...current, expiresAt } : current;
    });
  }

  const startHost = useEffectEvent(() =>
    startSessionHost(realtime, {
      code: session?.code ?? null,
      setlistId,
      onSessionCreated: (code) => setSession({ code, expiresAt: Date.now() + SESSION_LIFETIME_MS }),
      onStatusChange(newStatus) {
        setStatus((current) => (current.phase === newStatus.phase ? current : newStatus));
        if (newStatus.phase === 'live') updateExpiry(Date.now() + newStatus.expiresInMs);
        if (newStatus.phase === 'expired') setSession(null);
      },
    }),
  );

  useEffect(() => {
    if (!canHost) return;
    host.current = startHost();
    return host.current.close;
  }, [canHost, renewalCount]);

  useEffect(() => {
    if (state) host.current?.publishState(state);
  }, [state, canHost, renewalCount]);

  async function endSession(): Promise<void> {
    // Without a connection, the session is left to expire.
    await host.current?.endSession().catch(() => {});
  }

  async function renewSession(): Promise<void> {
    await endSession();
    setSession(null);
    setStatus({ phase: 'connecting' });
    setRenewalCount((count) => count + 1);
  }

  return { canHost, session, status, renewSession, endSession };
}
