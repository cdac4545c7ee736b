import type { Point } from '@partner/domain/rules/geo';
import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';
import { boundsOf, type Size } from './camera';
import { LINES, MARKERS } from './map-style';
import { MapMarker } from './MapMarker';
import type { MapProps } from './scene';

/** Android's map crashes natively unless the build has a Google Maps key. iOS needs none. */
export const canDrawTiles = (): boolean =>
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.nativeMap === true;

const coordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** The tile layer lives as long as the map: adding or removing it on a live map crashes. */
export function TileMap({
  scene,
  following,
  onMoved,
  padding,
  size,
  template,
}: MapProps & { size: Size; template: string }) {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Android throws when the padding leaves no room.
    if (!ready || !following || size.height <= padding.top + padding.bottom) return;
    map.current?.fitToCoordinates(boundsOf(scene.focus).map(coordinate), { edgePadding: padding });
  }, [ready, following, scene, padding, size]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...coordinate(boundsOf(scene.focus)[0]), latitudeDelta: 0.05, longitudeDelta: 0.05 }}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPanDrag={onMoved}
    >
      <UrlTile urlTemplate={template} tileSize={256} maximumZ={19} shouldReplaceMapContent zIndex={-1} />
      {scene.lines.map(({ kind, points }) => (
        <Polyline
          key={kind}
          coordinates={points.map(coordinate)}
          strokeColor={LINES[kind].color}
          strokeWidth={LINES[kind].width}
          lineDashPattern={LINES[kind].dash}
        />
      ))}
      {scene.markers.map(({ kind, point }, zIndex) => {
        const { height, anchorY } = MARKERS[kind];
        return (
          <Marker
            key={kind}
            coordinate={coordinate(point)}
            anchor={{ x: 0.5, y: anchorY / height }}
            centerOffset={{ x: 0, y: height / 2 - anchorY }}
            zIndex={zIndex}
          >
            <MapMarker kind={kind} />
          </Marker>
        );
      })}
    </MapView>
  );
}
