import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors, space } from '@/theme';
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
      <Text variant="small" muted>
        {task}
      </Text>
      <Row wrap style={styles.line}>
        <Text role="heading" variant="title" style={styles.name}>
          {stop.name ?? area}
        </Text>
        <Row wrap style={styles.bearing}>
          {bearing && (
            <Text variant="title" color={colors.action}>
              {format.distance(bearing.distanceM)}
            </Text>
          )}
          <Text variant="small" muted>
            {!bearing ? t('stop.noFix') : bearing.near ? t('stop.here') : t(`compass.${bearing.compass}`)}
          </Text>
        </Row>
      </Row>
      <Text>{address}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  bearing: { flexShrink: 1, alignItems: 'baseline', rowGap: 0, columnGap: space.xs },
});
