import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';

export function HandBackDialog({ reason, onClose }: { reason: string; onClose: () => void }) {
  const { t } = useTranslation('delivery');
  const { delivery } = useServices();
  const handBack = useMutation({
    mutationFn: () => delivery.handBack(reason.trim().slice(0, 300) || undefined),
    onError: (error) => showError(error),
  });
  return (
    <Dialog
      icon="arrow-undo"
      tone="waiting"
      title={t('handBack.title')}
      text={t('handBack.text')}
      onClose={onClose}
      action={
        <>
          <Button
            kind="danger"
            label={t('handBack.confirm')}
            busy={handBack.isPending}
            onPress={handBack.mutate}
          />
          <Button kind="quiet" label={t('handBack.keep')} onPress={onClose} />
        </>
      }
    />
  );
}
