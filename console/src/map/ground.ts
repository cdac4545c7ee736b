import { PLACES } from '@partner/domain/rules/malda/places';
import { SERVICE_AREA } from '@partner/domain/rules/malda/service-area';
import { mapboxTileTemplate } from '@partner/domain/rules/map-tiles';
import type { Language } from '@partner/domain/rules/partners';
import * as L from 'leaflet';
import { colour, textElement } from './drawing';
import type { Line } from './scene';

const SKETCH = 'sketch';
const LETTER_WIDTH = 7;
/** A name sits under its place, clear of the dot of a partner who waits there. */
const NAME_DROP = 16;

const outline = SERVICE_AREA.map(([lng, lat]) => L.latLng(lat, lng));

export const districtBounds = L.latLngBounds(outline);

/** The sketch lies under any tiles, so it shows wherever a tile fails to load. */
export function addSketch(map: L.Map): void {
  const pane = map.createPane(SKETCH);
  pane.style.zIndex = '150';
  pane.setAttribute('aria-hidden', 'true');
  const Grid = L.GridLayer.extend({ createTile: () => L.DomUtil.create('div', 'map-grid') });
  map.addLayer(new (Grid as typeof L.GridLayer)({ pane: SKETCH }));
  L.polygon(outline, {
    color: colour('brand'),
    weight: 2,
    opacity: 0.5,
    fill: false,
    interactive: false,
  }).addTo(map);
}

export const mapboxTiles = (token: string): L.TileLayer =>
  L.tileLayer(mapboxTileTemplate(token), {
    attribution:
      '<a href="https://www.mapbox.com/about/maps/">© Mapbox</a> <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a> <a href="https://apps.mapbox.com/feedback/">Improve this map</a>',
  });

const crosses = (path: L.Point[], box: L.Bounds) =>
  path.some((to, index) => L.LineUtil.clipSegment(path[index - 1] ?? to, to, box));

/** The names that fit in view without touching each other, a line, a pin or one of the map's controls. */
export function placeNames(
  map: L.Map,
  language: Language,
  covered: readonly DOMRect[],
  lines: readonly Line[],
): L.Marker[] {
  const view = L.bounds([0, 0], map.getSize());
  const { x, y } = map.getContainer().getBoundingClientRect();
  const taken = covered.map(({ left, top, right, bottom }) =>
    L.bounds([left - x, top - y], [right - x, bottom - y]),
  );
  const paths = lines.map(({ points }) => points.map((point) => map.latLngToContainerPoint(point)));
  return PLACES.flatMap((place) => {
    const name = language === 'bn' ? place.bengali : place.name;
    const centre = map.latLngToContainerPoint(place).add([0, NAME_DROP]);
    const half = L.point((name.length * LETTER_WIDTH) / 2 + 8, 14);
    const box = L.bounds(centre.subtract(half), centre.add(half));
    if (!view.contains(box) || taken.some((other) => other.overlaps(box))) return [];
    if (paths.some((path) => crosses(path, box))) return [];
    taken.push(box);
    const html = textElement(name, 'absolute -translate-1/2 whitespace-nowrap text-muted');
    const icon = L.divIcon({ html, className: '', iconSize: [0, 0], iconAnchor: [0, -NAME_DROP] });
    return L.marker(place, { icon, pane: SKETCH, interactive: false, keyboard: false });
  });
}
