import type { Offer } from '@partner/domain/contract/orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StopBadge } from '@/components/order/StopBadge';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';

export function OfferStops({ offer }: { offer: Offer }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const stops = [
    { kind: 'pickup', area: offer.pickupArea, distance: format.distance(offer.pickupDistanceM) },
    { kind: 'drop', area: offer.dropArea, distance: format.paidDistance(offer.tripM) },
  ] as const;

  return (
    <View style={styles.stops}>
      <View style={styles.link} />
      {stops.map(({ kind, area, distance }) => (
        <Row key={kind}>
          <StopBadge kind={kind} />
          <Fill>
            <Row wrap style={styles.line}>
              <Text variant="small" muted maxFontSizeMultiplier={1.15}>
                {t(`offer.${kind}`)}
              </Text>
              <Text variant="label" weight="bold" maxFontSizeMultiplier={1.15}>
                {t(kind === 'pickup' ? 'offer.away' : 'offer.trip', { distance })}
              </Text>
            </Row>
            <Text variant="title" maxFontSizeMultiplier={1.15}>
              {format.area(area)}
            </Text>
          </Fill>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stops: { gap: space.m, paddingVertical: space.m, borderTopWidth: 1, borderTopColor: colors.hairline },
  link: { position: 'absolute', left: 17, top: 52, bottom: 52, width: 2, backgroundColor: colors.border },
  line: { rowGap: 0, justifyContent: 'space-between' },
});
