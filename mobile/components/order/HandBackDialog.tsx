import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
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
    <ConfirmDialog
      icon="arrow-undo"
      tone="waiting"
      title={t('handBack.title')}
      text={t('handBack.text')}
      onClose={onClose}
      confirm={{
        kind: 'danger',
        label: t('handBack.confirm'),
        busy: handBack.isPending,
        onPress: handBack.mutate,
      }}
      keepLabel={t('handBack.keep')}
    />
  );
}
