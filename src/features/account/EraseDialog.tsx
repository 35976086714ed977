import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Text } from '@/components/Text';

interface EraseDialogProps {
  title: string;
  message: string;
  erasedItems: string[];
  footnote?: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Lists what will be erased, and stays open with the error when `onConfirm` fails. */
export function EraseDialog(props: EraseDialogProps): ReactElement {
  const { erasedItems, footnote, onConfirm, ...dialogProps } = props;
  const erasure = useMutation({ mutationFn: onConfirm, onSuccess: props.onClose });

  return (
    <ConfirmDialog
      {...dialogProps}
      icon="delete-outline"
      isDestructive
      isOpen
      isLoading={erasure.isPending}
      onConfirm={erasure.mutate}
    >
      <View role="list" className="gap-1.5">
        {erasedItems.map((item) => (
          <View key={item} role="listitem" className="flex-row gap-3">
            <Text aria-hidden color="error">
              •
            </Text>
            <Text className="flex-1">{item}</Text>
          </View>
        ))}
      </View>
      <ErrorBanner error={erasure.error} />
      {footnote ? (
        <Text variant="small" color="muted">
          {footnote}
        </Text>
      ) : null}
    </ConfirmDialog>
  );
}
