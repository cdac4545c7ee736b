import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Screen } from '@/components/ui/Screen';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';

/** Between a first sign-in and the server's first answer about the partner. */
export function StartingScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const cutOff = useAppState(
    (state) => state.session.status === 'signed_in' && state.connection === 'disconnected',
  );
  const refresh = useMutation({ mutationFn: () => services.refresh(), onError: (error) => showError(error) });
  return (
    <Screen>
      {cutOff ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('noSignal')}
          text={t('noSignalHelp')}
          action={{ label: t('retry'), onPress: refresh.mutate, busy: refresh.isPending }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
