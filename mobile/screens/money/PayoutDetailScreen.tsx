import type { Payout } from '@partner/domain/contract/payouts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { destinationDetail, destinationName } from '@/components/money/destination';
import { PAYOUT_TONES } from '@/components/money/PayoutRow';
import { Timeline } from '@/components/money/Timeline';
import { BalanceCard } from '@/components/ui/BalanceCard';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SoftButton } from '@/components/ui/SoftButton';
import { Text } from '@/components/ui/Text';
import { usePayout } from '@/hooks/usePayouts';
import type { ScreenProps } from '@/navigation/types';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <Text variant="small" muted>
        {label}
      </Text>
      <Text selectable variant="label">
        {value}
      </Text>
    </View>
  );
}

function Details({ payout }: { payout: Payout }) {
  const { t } = useTranslation('money');
  const { status, destination, reference, failReason } = payout;
  return (
    <>
      <BalanceCard label={t(payout.automatic ? 'payout.automatic' : 'payout.manual')} amount={payout.amount}>
        <StatusChip label={t(`payout.status.${status}`)} tone={PAYOUT_TONES[status]} />
        <Text variant="small">{t(payout.inReview ? 'payout.inReview' : `payout.explain.${status}`)}</Text>
      </BalanceCard>
      {failReason && <Notice tone="bad" title={t('payout.failReason')} text={failReason} />}
      <Card>
        {reference && <Fact label={t('payout.reference')} value={reference} />}
        <Fact
          label={destinationDetail(destination, t(`kind.${destination.kind}`))}
          value={destinationName(destination)}
        />
        <Fact label={t('payout.code')} value={payout.code} />
      </Card>
      <Timeline
        steps={[
          { label: t('payout.status.requested'), at: payout.createdAt },
          { label: t('payout.status.processing'), at: payout.processingAt },
          { label: t('payout.status.paid'), at: payout.paidAt },
          { label: t('payout.status.failed'), at: payout.failedAt, bad: true },
        ]}
      />
    </>
  );
}

export function PayoutDetailScreen({ navigation, route }: ScreenProps<'PayoutDetail'>) {
  const { t } = useTranslation('money');
  const query = usePayout(route.params.payoutId);
  return (
    <Screen
      header={<Header title={t('payout.title')} />}
      action={
        query.data?.status === 'failed' && (
          <SoftButton
            icon="card-outline"
            label={t('payout.checkMethods')}
            onPress={() => navigation.navigate('PayoutMethods')}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(payout) => <Details payout={payout} />}</QueryView>
    </Screen>
  );
}
