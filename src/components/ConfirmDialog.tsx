import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the dialog, so it can stay open while the action runs or after it fails. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { confirmLabel, cancelLabel, onConfirm, isDestructive, isLoading, ...dialogProps } = props;
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          <Button
            variant="text"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={props.onClose}
          />
          <Button
            variant="tonal"
            label={confirmLabel}
            isDestructive={isDestructive}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
