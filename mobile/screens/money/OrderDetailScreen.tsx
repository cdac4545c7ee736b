import { ACTIVE_STATUSES, isActive } from '@partner/domain/rules/stages';
import { useTranslation } from 'react-i18next';
import { OrderCard } from '@/components/money/OrderCard';
import { PayCard } from '@/components/money/PayCard';
import { Section } from '@/components/money/Section';
import { Timeline } from '@/components/money/Timeline';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { usePastOrder, type PastOrder } from '@/hooks/useOrderHistory';
import type { ScreenProps } from '@/navigation/types';

const GOOD_STEPS = [...ACTIVE_STATUSES, 'delivered'] as const;
const BAD_ENDS = ['cancelled', 'failed', 'released'] as const;

function Pay({ order }: { order: PastOrder }) {
  const { t } = useTranslation('money');
  if (isActive(order.status)) {
    return (
      <PayCard rates={order} metres={order.tripM} totalLabel={t('orders.onDelivery')} total={order.payout} />
    );
  }
  if (order.earned === 0) return <Text muted>{t('orders.unpaid')}</Text>;
  return (
    <PayCard
      rates={order}
      metres={order.earnedM ?? order.tripM}
      totalLabel={t('orders.earned')}
      total={order.earned}
    />
  );
}

function Details({ order }: { order: PastOrder }) {
  const { t } = useTranslation(['money', 'common']);
  const step = (status: PastOrder['status']) => ({
    label: t(`common:status.${status}`),
    at: order.timestamps[status],
  });
  return (
    <>
      <Section>
        <OrderCard order={order} />
        {order.endReason && <Notice tone="neutral" text={order.endReason} />}
        {order.returnState === 'due' && <Notice text={t('orders.returnDue')} />}
      </Section>
      <Section title={t('orders.pay')}>
        <Pay order={order} />
      </Section>
      <Section title={order.sellerName}>
        <Text muted>
          {`${order.pickupAddress}\n${t(`common:category.${order.category}`)} · ${t('common:items', { count: order.itemsCount })}`}
        </Text>
      </Section>
      <Section title={t('orders.timeline')}>
        <Timeline
          steps={[
            ...GOOD_STEPS.map(step),
            ...BAD_ENDS.map((status) => ({ ...step(status), bad: true })),
            { label: t('orders.returned'), at: order.timestamps.returned },
          ]}
        />
      </Section>
    </>
  );
}

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation('money');
  const { orderId } = route.params;
  const query = usePastOrder(orderId);
  return (
    <Screen
      flush
      header={
        <Header
          title={query.data ? t('orders.titleWithCode', { code: query.data.code }) : t('orders.title')}
        />
      }
      action={
        query.data && (
          <SoftButton
            icon="chatbubbles-outline"
            label={t('orders.help')}
            onPress={() => navigation.navigate('SupportChat', { orderId })}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView flush query={query}>
        {(order) => <Details order={order} />}
      </QueryView>
    </Screen>
  );
}
