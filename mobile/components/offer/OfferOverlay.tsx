import { formatRupees } from '@partner/domain/rules/money';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StatusChip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Overlay } from '@/components/ui/Overlay';
import { Fill, Row } from '@/components/ui/Row';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { Text } from '@/components/ui/Text';
import { showError } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useAppState } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { useHaptics } from '@/hooks/useHaptics';
import type { LiveOffer } from '@/services/state';
import { colors } from '@/theme';
import { Countdown } from './Countdown';
import { OfferStops } from './OfferStops';

const CATEGORY_ICONS = { grocery: 'basket', parcel: 'cube', shopping: 'bag-handle' } as const;

/** Only Reject turns an offer down: a stray touch on the scrim or on Back must not cost an order. */
export function OfferOverlay({ offer }: { offer: LiveOffer }) {
  const { t } = useTranslation(['delivery', 'common']);
  const { offers } = useServices();
  const format = useFormat();
  const haptics = useHaptics();
  const connected = useAppState((state) => state.connection !== 'disconnected');
  useEffect(() => Keyboard.dismiss(), []);

  const accept = async () => {
    const result = await offers.accept();
    haptics(result === 'accepted' ? 'success' : 'refusal');
    if (result === 'unreachable' || result === 'not_approved') showError({ code: result });
  };

  return (
    <Overlay label={t('offer.title')} place="flex-end">
      <SheetPanel
        action={
          <>
            {!connected && (
              <Notice icon="cloud-offline" title={t('offer.connect')} text={t('offer.connectHelp')} />
            )}
            <Row>
              <Button
                kind="quiet"
                label={t('offer.reject')}
                disabled={offer.accepting}
                onPress={offers.reject}
                style={styles.reject}
              />
              <Button
                label={t('offer.accept')}
                busy={offer.accepting}
                onPress={() => accept().catch(showError)}
                style={styles.accept}
              />
            </Row>
            <Text variant="small" muted centered>
              {t('offer.noPenalty')}
            </Text>
          </>
        }
      >
        <Row>
          <Fill>
            <StatusChip
              tone="good"
              icon={CATEGORY_ICONS[offer.category]}
              label={`${t(`common:category.${offer.category}`)} · ${t('common:items', { count: offer.itemsCount })}`}
            />
            <Text role="heading" variant="hero" color={colors.action}>
              {formatRupees(offer.payout)}
            </Text>
            <Text variant="small" muted>
              {t('pay.sum', {
                base: formatRupees(offer.basePay),
                distance: format.paidDistance(offer.tripM),
                rate: formatRupees(offer.perKm),
              })}
            </Text>
          </Fill>
          <Countdown deadline={offer.deadline} />
        </Row>
        <OfferStops offer={offer} />
      </SheetPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({ reject: { flexGrow: 1 }, accept: { flexGrow: 4, flexShrink: 1 } });
