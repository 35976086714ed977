import { DURATIONS_MS } from '@stuti/tokens';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { useOverlayStore } from './overlay/overlay-store';
import { hideSnackbar, useSnackbarStore, type SnackbarMessage } from './snackbar-store';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

function Snackbar({ snackbar }: { snackbar: SnackbarMessage }): ReactElement {
  const { message, action } = snackbar;
  useAnnouncement(message);

  useEffect(() => {
    const durationMs = snackbar.action ? DURATIONS_MS.snackbarWithAction : DURATIONS_MS.snackbar;
    const timer = setTimeout(hideSnackbar, durationMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className="mb-3 min-h-target w-full max-w-form flex-row flex-wrap items-center justify-end self-center rounded-field bg-inverse px-2 shadow-floating"
    >
      <Text variant="small" color="on-inverse" className="shrink grow basis-44 px-2 py-3.5">
        {message}
      </Text>
      {action && (
        <Button
          {...action}
          variant="text"
          color="inverse-primary"
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Each screen and overlay has a host, placed clear of its controls. Only the topmost one renders. */
export function SnackbarHost({ overlayId }: { overlayId?: string }): ReactElement {
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const isTopmost = useOverlayStore(({ overlayIds }) => overlayIds.at(-1) === overlayId);
  const isScreenFocused = useIsFocused();
  return (
    <View aria-live="polite" pointerEvents="box-none">
      {snackbar && isTopmost && isScreenFocused && <Snackbar snackbar={snackbar} />}
    </View>
  );
}
