import { formatRupees } from '@partner/domain/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AdvancedIncentive } from '@/components/money/CurrentIncentive';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import type { Outcome } from '@/services/state';
import { colors, space } from '@/theme';
import { PaySum } from './PaySum';

const LOOKS = {
  delivered: { icon: 'checkmark-circle', tone: 'good' },
  cancelled: { icon: 'close-circle', tone: 'bad' },
  failed: { icon: 'alert-circle', tone: 'bad' },
  released: { icon: 'arrow-undo', tone: 'waiting' },
} as const;

const isEnding = (status: string): status is keyof typeof LOOKS => status in LOOKS;

/** How an order ended and what it paid, over whatever screen is open. */
export function OutcomeDialog({ outcome: { order, lateSteps } }: { outcome: Outcome }) {
  const { t } = useTranslation(['delivery', 'common']);
  const { delivery } = useServices();
  const navigation = useNavigation();
  const ending = isEnding(order.status) ? order.status : 'released';
  const delivered = ending === 'delivered';
  const isDue = order.returnState === 'due';
  // The office may not have heard yet of a pickup or a delivery made without signal.
  const holdsGoods = (isDue || lateSteps.includes('picked_up')) && !lateSteps.includes('delivered');
  const mustReturn = isDue && holdsGoods;

  const done = () => {
    if (mustReturn) navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'ReturnRide' }] });
    delivery.acknowledgeOutcome();
  };

  return (
    <Dialog
      {...LOOKS[ending]}
      title={t(`outcome.${ending}`)}
      text={!delivered && order.endReason ? t('outcome.reason', { reason: order.endReason }) : undefined}
      onClose={done}
      action={<Button label={t(mustReturn ? 'outcome.showWayBack' : 'common:done')} onPress={done} />}
    >
      {order.earned > 0 ? (
        <>
          <Text variant="hero" color={colors.action} centered style={styles.pay}>
            {formatRupees(order.earned, { signed: true })}
          </Text>
          <PaySum order={order} />
        </>
      ) : (
        lateSteps.length === 0 && (
          <Text centered>
            {t(order.timestamps.at_pickup && ending !== 'released' ? 'outcome.arrived' : 'outcome.unpaid')}
          </Text>
        )
      )}
      {order.timestamps.delivered && <AdvancedIncentive deliveredAt={order.timestamps.delivered} />}
      {!delivered && lateSteps.length > 0 && <Notice tone="moving" text={t('outcome.lateSteps')} />}
      {holdsGoods && <Notice icon="arrow-undo" text={t('outcome.takeBack', { seller: order.sellerName })} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({ pay: { marginTop: -space.s } });
