import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/i18n/error-message';

interface DestructiveActionRowProps {
  label: string;
  title: string;
  message: string;
  erasedItems: string[];
  footnote?: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
}

/** A red settings row, whose dialog lists what will be erased. */
export function DestructiveActionRow(props: DestructiveActionRowProps): ReactElement {
  const { label, erasedItems, footnote, onConfirm, ...dialogProps } = props;
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({ mutationFn: onConfirm, onSuccess: () => setIsOpen(false) });

  function openDialog(): void {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon="delete-outline" title={label} isDestructive onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        icon="delete-outline"
        isDestructive
        isOpen={isOpen}
        isLoading={action.isPending}
        onConfirm={action.mutate}
        onClose={() => setIsOpen(false)}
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
        {footnote ? (
          <Text variant="small" color="muted">
            {footnote}
          </Text>
        ) : null}
        {action.error && <Banner tone="error" message={getErrorMessage(action.error)} />}
      </ConfirmDialog>
    </>
  );
}
