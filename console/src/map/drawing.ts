import { bicycle, home, storefront } from 'ionicons/icons';
import * as L from 'leaflet';
import { svgOf } from '@/ui/Icon';
import type { Dot, Line, Pin } from './scene';

/** A canvas cannot use the style sheet's variables, so they are read out. */
export const colour = (name: string): string =>
  getComputedStyle(document.documentElement).getPropertyValue(`--color-${name}`);

/** Leaflet treats a string as HTML, so every name reaches it as an element. */
export function textElement(text: string, className = ''): HTMLElement {
  return Object.assign(document.createElement('span'), { textContent: text, className });
}

const PINS = {
  pickup: { icon: storefront, tone: 'text-pickup' },
  drop: { icon: home, tone: 'text-drop' },
  partner: { icon: bicycle, tone: 'text-partner' },
};

/** A stop stands on a stem above its point, so that the partner's marker does not hide it. */
export function pinIcon({ kind, small, faded }: Pin): L.DivIcon {
  const width = small ? 26 : 38;
  const stem = kind === 'partner' ? 0 : small ? 6 : 16;
  return L.divIcon({
    className: `pin-${kind} flex! flex-col items-center ${faded ? 'text-muted' : PINS[kind].tone}`,
    html: `<span class="aspect-square w-full rounded-full border-2 border-white bg-current shadow-float"><span class="block size-full p-[20%] text-white">${svgOf(PINS[kind].icon)}</span></span><span class="w-0.5 grow bg-current"></span>`,
    iconSize: [width, width + stem],
    iconAnchor: [width / 2, stem ? width + stem : width / 2],
    tooltipAnchor: [0, stem ? -width - stem : -width / 2],
  });
}

export const dotStyles = (): Record<Dot['kind'], L.CircleMarkerOptions> => ({
  idle: { radius: 5, weight: 2.5, color: colour('partner'), fillColor: colour('white'), fillOpacity: 1 },
  busy: { radius: 7, weight: 2, color: colour('white'), fillColor: colour('partner'), fillOpacity: 1 },
  stale: { radius: 5, weight: 1, color: colour('white'), fillColor: colour('edge'), fillOpacity: 1 },
  mocked: { radius: 5, weight: 1, color: colour('white'), fillColor: colour('bad'), fillOpacity: 1 },
});

export const lineStyles = (): Record<Line['kind'], L.PolylineOptions> => ({
  route: { color: colour('drop'), weight: 3, dashArray: '6 8' },
  faint: { color: colour('drop'), weight: 1.5, dashArray: '3 6', opacity: 0.6 },
  trail: { color: colour('partner'), weight: 4 },
});
