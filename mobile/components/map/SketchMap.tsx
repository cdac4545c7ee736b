import { PLACES } from '@partner/domain/rules/malda/places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Polyline } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { mapColors, space } from '@/theme';
import { fit, gridMetres, panned, project, zoomed, type Camera, type Size } from './camera';
import { dotsAlong, placeLabels } from './labels';
import { LINES, MARKER_WIDTH, MARKERS } from './map-style';
import { MapCaption } from './MapCaption';
import { MapMarker } from './MapMarker';
import type { MapProps } from './scene';

const ROOM_FOR_TRIP = 360;

function gridPath(camera: Camera, { width, height }: Size): string {
  const side = gridMetres(camera) / camera.metresPerPixel;
  const origin = project({ lat: 25, lng: 88 }, camera);
  const stops = (from: number, length: number) =>
    Array.from({ length: Math.ceil(length / side) + 2 }, (_, index) => (from % side) + index * side);
  return [
    ...stops(origin.x, width).map((x) => `M${x} 0V${height}`),
    ...stops(origin.y, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** The route and nearby place names to scale, north up. It needs no key and no signal. */
export function SketchMap({ scene, following, onMoved, padding, size }: MapProps & { size: Size }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const [byHand, setByHand] = useState<Camera | null>(null);
  // With no streets to read, the trip that is still to come says more than a close view, if there is room.
  const later =
    size.height > ROOM_FOR_TRIP ? (scene.lines.find(({ kind }) => kind === 'later')?.points ?? []) : [];
  const camera = (!following && byHand) || fit([...scene.focus, ...later], size, padding);

  const takeOver = () => {
    setByHand(camera);
    onMoved();
  };
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onStart(takeOver)
      .onChange(({ changeX: x, changeY: y }) => setByHand((last) => last && panned(last, { x, y }))),
    Gesture.Pinch()
      .runOnJS(true)
      .onStart(takeOver)
      .onChange(({ scaleChange, focalX: x, focalY: y }) =>
        setByHand((last) => last && zoomed(last, scaleChange, { x, y })),
      ),
  );

  const lines = scene.lines.map(({ kind, points }) => ({
    kind,
    pixels: points.map((point) => project(point, camera)),
  }));
  const markers = scene.markers.map(({ kind, point }) => {
    const { x, y } = project(point, camera);
    const { height, anchorY } = MARKERS[kind];
    return { kind, x: x - MARKER_WIDTH / 2, y: y - anchorY, width: MARKER_WIDTH, height };
  });
  const top = padding.top - MARKERS.pickup.height + space.gutter;
  const labels = placeLabels(
    PLACES.map((place) => ({ text: format.area(place.name), ...project(place, camera) })),
    { x: 0, y: top, width: size.width, height: size.height - top - padding.bottom },
    [
      ...markers,
      ...lines.flatMap(({ pixels }) => dotsAlong(pixels)),
      {
        x: size.width - padding.right,
        y: size.height - padding.bottom - space.l,
        width: padding.right,
        height: 48,
      },
    ],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('map.sketch')} collapsable={false} style={styles.map}>
        <Svg {...size}>
          <Path d={gridPath(camera, size)} stroke={mapColors.grid} />
          {lines.map(({ kind, pixels }) => (
            <Polyline
              key={kind}
              points={pixels.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={LINES[kind].color}
              strokeWidth={LINES[kind].width}
              strokeDasharray={LINES[kind].dash}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        {labels.map(({ text, x, y, width }) => (
          <Text
            key={text}
            variant="caption"
            muted
            centered
            maxFontSizeMultiplier={1}
            style={[styles.placed, { left: x, top: y, width }]}
          >
            {text}
          </Text>
        ))}
        {markers.map(({ kind, x, y }) => (
          <View key={kind} style={[styles.placed, { left: x, top: y }]}>
            <MapMarker kind={kind} />
          </View>
        ))}
        <MapCaption text={t('map.scale', { distance: format.distance(gridMetres(camera)) })} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  placed: { position: 'absolute', userSelect: 'none' },
});
