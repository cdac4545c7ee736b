import type { DeletionCheck } from '@partner/domain/contract/deletion';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionBlockers } from '@/components/support/DeletionBlockers';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showError, showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';

export function DeleteAccountScreen() {
  const { t } = useTranslation('support');
  const { api, session } = useServices();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const check = useQuery({
    queryKey: ['deletion'],
    queryFn: () => api.get<DeletionCheck>('/partner/deletion'),
    meta: { persist: false },
    gcTime: 0,
  });
  // The partner comes back here after dealing with what blocked it.
  const { refetch } = check;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const deletion = useMutation({
    mutationFn: async () => {
      await api.post('/partner/deletion');
      await session.erase();
    },
    onSuccess: () => showToast(t('deletion.done')),
    onError: (error) => {
      close();
      showError(error);
      void refetch();
    },
  });

  return (
    <Screen
      header={<Header title={t('deletion.title')} />}
      onRefresh={refetch}
      action={
        check.data?.blockers.length === 0 && (
          <Button kind="danger" label={t('deletion.action')} onPress={() => setAsking(true)} />
        )
      }
    >
      <QueryView query={check}>
        {(data) => (
          <>
            {data.blockers.length > 0 && <DeletionBlockers {...data} />}
            <Text variant="label">{t('deletion.closes')}</Text>
            <Text>{t('deletion.erased', { count: data.erasureDays })}</Text>
            <Text>{t('deletion.rejoin')}</Text>
          </>
        )}
      </QueryView>
      {asking && (
        <ConfirmDialog
          icon="trash"
          tone="bad"
          title={t('deletion.confirmTitle')}
          text={t('deletion.closes')}
          onClose={close}
          confirm={{
            kind: 'danger',
            label: t('deletion.confirm'),
            busy: deletion.isPending,
            onPress: deletion.mutate,
          }}
          keepLabel={t('deletion.keep')}
        />
      )}
    </Screen>
  );
}
