import './leaflet.css';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { mapColors } from '@/theme';
import { boundsOf } from './camera';
import { LINES, MARKER_WIDTH, MARKERS } from './map-style';
import { MapMarker } from './MapMarker';
import type { TileMap } from './TileMap';

export const LeafletMap: typeof TileMap = ({ scene, following, onMoved, padding, size, template }) => {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<L.Map>(null);
  const moved = useEffectEvent(onMoved);
  const [holders] = useState(() => ({
    pickup: document.createElement('div'),
    drop: document.createElement('div'),
    partner: document.createElement('div'),
  }));

  useEffect(() => {
    if (!container.current) return;
    const created = L.map(container.current, {
      zoomControl: false,
      zoomAnimation: false,
      attributionControl: false,
    });
    L.tileLayer(template, { maxZoom: 19 }).addTo(created);
    created.on('dragstart dblclick', () => moved());
    map.current = created;
    return () => void created.remove();
  }, [template]);

  useEffect(() => {
    map.current?.invalidateSize();
    if (!following && map.current?.getZoom() !== undefined) return;
    map.current?.fitBounds(L.latLngBounds(boundsOf(scene.focus)), {
      paddingTopLeft: [padding.left, Math.min(padding.top, size.height / 2)],
      paddingBottomRight: [padding.right, Math.min(padding.bottom, size.height / 4)],
      animate: false,
    });
  }, [following, scene, padding, size, template]);

  useEffect(() => {
    if (!map.current) return;
    const drawn = L.layerGroup([
      ...scene.lines.map(({ kind, points }) => {
        const { color, width, dash } = LINES[kind];
        return L.polyline(points, { color, weight: width, dashArray: dash, interactive: false });
      }),
      ...scene.markers.map(({ kind, point }) => {
        const { height, anchorY } = MARKERS[kind];
        const icon = L.divIcon({
          html: holders[kind],
          className: '',
          iconSize: [MARKER_WIDTH, height],
          iconAnchor: [MARKER_WIDTH / 2, anchorY],
        });
        return L.marker(point, { icon, interactive: false, keyboard: false });
      }),
    ]).addTo(map.current);
    return () => void drawn.remove();
  }, [scene, holders, template]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0, background: mapColors.ground }}>
      {scene.markers.map(({ kind }) => createPortal(<MapMarker kind={kind} />, holders[kind], kind))}
    </div>
  );
};
