import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '@/hooks/useAppState';
import { useNotices } from '@/hooks/useNotices';
import { OfferOverlay } from './offer/OfferOverlay';
import { OutcomeDialog } from './order/OutcomeDialog';
import { hideToast, showToast } from './ui/toast';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** What must reach the partner on any screen: an offer, the order in hand, and how it ended. */
export function DeliveryLayer() {
  const { t } = useTranslation('delivery');
  const navigation = useNavigation();
  const offer = useAppState((state) => state.offer);
  const outcome = useAppState((state) => state.outcome);
  const orderId = useAppState((state) => state.delivery?.order.id);
  const refusedStage = useAppState(({ delivery }) =>
    delivery?.refused?.late ? delivery.refused.stage : null,
  );

  useEffect(() => {
    if (orderId) navigation.navigate('ActiveOrder', undefined, { pop: true });
  }, [navigation, orderId]);
  useEffect(() => {
    if (refusedStage) navigation.navigate('ActiveOrder', undefined, { pop: true });
  }, [navigation, refusedStage]);

  // News of an order that has since ended would only mislead.
  const endedId = outcome?.order.id;
  useEffect(() => {
    if (endedId) hideToast();
  }, [endedId]);

  useNotices((notice) => {
    if (notice.kind === 'offer_closed') showToast(t(`offerClosed.${notice.reason}`));
    else if (notice.kind === 'order_changed') showToast(t(`changed.${notice.change}`));
    else showToast(`${notice.title}\n${notice.body}`);
  });

  return (
    <>
      {orderId && <KeepAwake />}
      {offer ? <OfferOverlay key={offer.id} offer={offer} /> : outcome && <OutcomeDialog outcome={outcome} />}
    </>
  );
}
