import { useTranslation } from 'react-i18next';
import { DemoRide } from '@/components/order/DemoRide';
import { MapFrame } from '@/components/order/MapFrame';
import { sellerOf } from '@/components/order/progress';
import { StopActions } from '@/components/order/StopActions';
import { StopSummary } from '@/components/order/StopSummary';
import { Notice } from '@/components/ui/Notice';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { useAppState } from '@/hooks/useAppState';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import type { ScreenProps } from '@/navigation/types';

export function ReturnRideScreen({ navigation }: ScreenProps<'ReturnRide'>) {
  const { t } = useTranslation(['delivery', 'common']);
  const order = useAppState((state) => state.returnOrder);
  useLeaveWhen(!order);

  if (!order) return null;
  const seller = sellerOf(order);
  return (
    <MapFrame order={order} leg="return">
      <SheetPanel>
        <StopSummary
          stop={seller}
          task={t('task.return', { items: t('common:items', { count: order.itemsCount }), code: order.code })}
        />
        <Notice tone="moving" text={t('returnHelp')} />
        <StopActions
          stop={seller}
          onIssue={() => navigation.navigate('SupportChat', { orderId: order.id })}
        />
        <DemoRide to={seller.point} />
      </SheetPanel>
    </MapFrame>
  );
}
