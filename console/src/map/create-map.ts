import type { Point } from '@partner/domain/rules/geo';
import { TOWN_CENTRE } from '@partner/domain/rules/malda/service-area';
import type { Language } from '@partner/domain/rules/partners';
import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { addSketch, districtBounds, mapboxTiles, placeNames } from './ground';
import type { Line, Scene } from './scene';
import { dotLayer, lineLayer, pinLayer } from './scene-layers';

const STREET_ZOOM = 16;

export type LiveMap = ReturnType<typeof createMap>;

/** Everything that touches Leaflet is behind this function, which pages load only when they show a map. */
export function createMap(element: HTMLElement) {
  const map = L.map(element, {
    center: TOWN_CENTRE,
    zoom: 13,
    minZoom: 8,
    maxZoom: 18,
    zoomSnap: 0.5,
    maxBounds: districtBounds.pad(1),
    preferCanvas: true,
    zoomControl: false,
    // Leaflet ends this animation on a timer, which throws if the page has been left meanwhile.
    zoomAnimation: false,
  });
  map.attributionControl.setPrefix(false);
  L.control.scale({ imperial: false }).addTo(map);
  addSketch(map);

  const [showLines, showDots, showPins] = [lineLayer(map), dotLayer(map), pinLayer(map)];
  const names = L.layerGroup().addTo(map);
  let language: Language = 'en';
  let boldLines: Line[] = [];
  let tiles: L.TileLayer | undefined;
  let fitting = false;
  let movedByHand = false;

  function showNames() {
    const covers = element.parentElement?.querySelectorAll('[role=img], button, .leaflet-control') ?? [];
    const covered = [...covers].map((cover) => cover.getBoundingClientRect());
    names.clearLayers();
    for (const name of placeNames(map, language, covered, boldLines)) names.addLayer(name);
  }

  map.on('moveend', showNames).on('movestart', () => (movedByHand ||= !fitting));
  const resizes = new ResizeObserver(() => map.invalidateSize());
  resizes.observe(element);

  function fit(points: readonly Point[]) {
    if (points.length === 0) return;
    fitting = true;
    const margins = { paddingTopLeft: L.point(40, 68), paddingBottomRight: L.point(76, 40) };
    map.fitBounds(L.latLngBounds([...points]), { ...margins, maxZoom: STREET_ZOOM, animate: false });
    fitting = movedByHand = false;
  }

  return {
    fit,
    /** Keeps the points in view, until the reader moves the map. */
    follow(points: readonly Point[]) {
      if (!movedByHand) fit(points);
    },
    show({ pins, dots = [], lines = [] }: Scene, inLanguage: Language) {
      language = inLanguage;
      boldLines = lines.filter(({ kind }) => kind !== 'faint');
      showLines(lines);
      showDots(dots);
      showPins(pins);
      showNames();
    },
    setToken(token: string | null | undefined) {
      tiles?.remove();
      tiles = token ? mapboxTiles(token).addTo(map) : undefined;
    },
    onClick(listener: (point: Point) => void) {
      const handler = ({ latlng }: L.LeafletMouseEvent) => listener(latlng);
      map.on('click', handler);
      return () => void map.off('click', handler);
    },
    zoomBy: (levels: number) => map.setZoom(map.getZoom() + levels),
    destroy() {
      resizes.disconnect();
      map.remove();
    },
  };
}
