import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme';
import type { Stop } from './progress';
import { useBearing } from './useBearing';

/** Where to go, in words, so that it never depends on the map. */
export function StopSummary({ stop, task }: { stop: Stop; task: string }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const bearing = useBearing(stop.point);
  const area = format.area(stop.area);
  const address = stop.address?.includes(area)
    ? stop.address
    : [stop.address, area].filter(Boolean).join(', ');

  return (
    <View>
      <Row style={styles.top}>
        <Fill>
          <Text variant="small" muted>
            {task}
          </Text>
          <Text role="heading" variant="title">
            {stop.name ?? area}
          </Text>
        </Fill>
        <View style={styles.bearing}>
          {bearing && (
            <Text variant="title" color={colors.action} maxFontSizeMultiplier={1.1}>
              {format.distance(bearing.distanceM)}
            </Text>
          )}
          <Text variant="small" muted maxFontSizeMultiplier={1.1} style={styles.direction}>
            {!bearing ? t('stop.noFix') : bearing.near ? t('stop.here') : t(`compass.${bearing.compass}`)}
          </Text>
        </View>
      </Row>
      <Text>{address}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  bearing: { alignItems: 'flex-end', maxWidth: '42%' },
  direction: { textAlign: 'right' },
});
