import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { colors, mapColors, radius, shadow } from '@/theme';
import { MARKER_WIDTH, MARKERS } from './map-style';
import type { MarkerKind } from './scene';

export function MapMarker({ kind }: { kind: MarkerKind }) {
  const { icon, height } = MARKERS[kind];
  const paint = { backgroundColor: mapColors[kind] };
  return (
    <View style={[styles.marker, { height }]}>
      <View style={[styles.head, paint]}>
        <Icon name={icon} color={colors.inverse} />
      </View>
      <View style={[styles.stem, paint]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_WIDTH, alignItems: 'center' },
  head: {
    width: MARKER_WIDTH,
    height: MARKER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.page,
    ...shadow,
  },
  stem: { flex: 1, width: 3, borderRadius: radius.round },
});
