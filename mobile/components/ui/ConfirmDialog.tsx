import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps extends Omit<ComponentProps<typeof Dialog>, 'action'> {
  confirm: ComponentProps<typeof Button>;
  /** The way out, where "Cancel" would be unclear. */
  keepLabel?: string;
}

export function ConfirmDialog({ confirm, keepLabel, ...dialog }: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialog}
      action={
        <>
          <Button {...confirm} />
          <Button kind="quiet" label={keepLabel ?? t('cancel')} onPress={dialog.onClose} />
        </>
      }
    />
  );
}
