import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { useSession } from '@/services/session/useSession';

interface MemberActionOptions {
  /** The action cannot be queued, so a member whose session expired signs in first too. */
  needsServer?: boolean;
}

/**
 * Wraps an action that needs a member. A guest is sent to the sign-in screen, and on return the
 * `action` of the latest render runs, so it sees the member's data.
 */
export function useMemberAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
  { needsServer = false }: MemberActionOptions = {},
): (...actionArguments: Arguments) => void {
  const router = useRouter();
  const { user, isExpired } = useSession();
  const isAllowed = user !== null && !(needsServer && isExpired);
  const pendingArguments = useRef<Arguments | null>(null);
  const allowedAction = useRef<typeof action | null>(null);

  useLayoutEffect(() => {
    allowedAction.current = isAllowed ? action : null;
  });

  useFocusEffect(
    useCallback(() => {
      const actionArguments = pendingArguments.current;
      // Returning without signing in cancels the action.
      pendingArguments.current = null;
      if (actionArguments) allowedAction.current?.(...actionArguments);
    }, []),
  );

  return (...actionArguments) => {
    if (isAllowed) {
      action(...actionArguments);
    } else {
      pendingArguments.current = actionArguments;
      router.navigate('/sign-in');
    }
  };
}
