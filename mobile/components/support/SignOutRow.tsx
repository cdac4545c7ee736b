import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';

export function SignOutRow() {
  const { t } = useTranslation('support');
  const { session } = useServices();
  const unsent = useAppState((state) => state.queuedActions + state.messages.length > 0);
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const signOut = useMutation({
    mutationFn: () => session.signOut(),
    onSuccess: (result) => result === 'order_in_progress' && showError({ code: result }),
    onError: (error) => showError(error),
    onSettled: close,
  });
  return (
    <>
      <ListRow icon="log-out-outline" title={t('signOut.action')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          icon="log-out"
          tone="waiting"
          title={t('signOut.title')}
          text={t('signOut.text')}
          onClose={close}
          confirm={{ label: t('signOut.action'), busy: signOut.isPending, onPress: signOut.mutate }}
        >
          {unsent && <Notice text={t('signOut.unsent')} />}
        </ConfirmDialog>
      )}
    </>
  );
}
