import type { Order } from '@partner/domain/contract/orders';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { useAppState } from '@/hooks/useAppState';
import { colors, mapColors, radius, space } from '@/theme';
import type { Size } from './camera';
import { MapCaption } from './MapCaption';
import { sceneFor, type Leg } from './scene';
import { SketchMap } from './SketchMap';
import { TileMap } from './TileMap';
import { useTiles } from './useTiles';

/** Below this the sheet has left only a strip, with no room for anything but the top buttons. */
const LEAST_HEIGHT = 210;

/** Fills the room above a sheet, and runs on under its round corners. */
export const OrderMap = memo(function OrderMap({ order, leg }: { order: Order; leg: Leg }) {
  const { t } = useTranslation('delivery');
  const { top } = useSafeAreaInsets();
  const position = useAppState((state) => state.position);
  const template = useTiles();
  const [size, setSize] = useState<Size | null>(null);
  const [following, setFollowing] = useState(true);
  const scene = useMemo(() => sceneFor(order, leg, position), [order, leg, position]);
  const padding = useMemo(() => ({ top: top + 116, right: 76, bottom: 72, left: 56 }), [top]);
  const shared = { scene, following, padding, onMoved: () => setFollowing(false) };
  const roomy = size !== null && size.height - top >= LEAST_HEIGHT;

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && template && <TileMap key={template} {...shared} size={size} template={template} />}
      {template && <MapCaption text="© Mapbox © OpenStreetMap" />}
      {roomy && !template && <SketchMap {...shared} size={size} />}
      {roomy && (
        <IconButton
          floating
          icon="locate"
          label={t(following ? 'map.following' : 'map.recentre')}
          color={following ? mapColors.partner : colors.text}
          onPress={() => setFollowing(true)}
          style={styles.recentre}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, marginBottom: -radius.sheet, backgroundColor: mapColors.ground },
  recentre: { position: 'absolute', right: space.l, bottom: radius.sheet + space.m },
});
