import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StatusNotice } from '@/components/account/StatusNotice';
import { DashboardHeader } from '@/components/dashboard/DashboardHeader';
import { DutyCard } from '@/components/dashboard/DutyCard';
import { ObstacleDialog } from '@/components/dashboard/ObstacleDialog';
import { ActiveOrderCard, LastOrderCard, ReturnCard } from '@/components/dashboard/OrderCards';
import { ReadinessBanners } from '@/components/dashboard/ReadinessBanners';
import { TotalsCard } from '@/components/dashboard/TotalsCard';
import { useDuty } from '@/components/dashboard/useDuty';
import { CurrentIncentive } from '@/components/money/CurrentIncentive';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';

export function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const services = useServices();
  const queries = useQueryClient();
  const { obstacle, goOnline, goOffline, giveUp } = useDuty();
  const approved = useAppState((state) => state.partner?.status === 'approved');
  const online = useAppState((state) => state.partner?.online ?? false);
  const switching = useAppState((state) => state.switching !== null);
  const delivering = useAppState((state) => state.delivery !== null);
  const inDemo = useAppState((state) => state.demo !== null);
  const refresh = () => Promise.all([services.refresh(), queries.invalidateQueries()]).catch(showError);

  const action = delivering ? (
    <Button label={t('openOrder')} onPress={() => navigation.navigate('ActiveOrder')} />
  ) : (
    approved && !online && <Button label={t('goOnline')} busy={switching} onPress={goOnline} />
  );

  return (
    <Screen header={<DashboardHeader />} action={action} onRefresh={refresh}>
      {approved ? <DutyCard onChange={(on) => (on ? goOnline() : goOffline())} /> : <StatusNotice />}
      <ActiveOrderCard />
      <ReturnCard />
      {inDemo && approved && !delivering && (
        <Notice tone="moving" text={t(online ? 'demo.online' : 'demo.offline')} />
      )}
      {(online || delivering) && <ReadinessBanners />}
      <TotalsCard />
      <CurrentIncentive />
      <LastOrderCard />
      {obstacle && <ObstacleDialog obstacle={obstacle} onContinue={() => goOnline(true)} onClose={giveUp} />}
    </Screen>
  );
}
