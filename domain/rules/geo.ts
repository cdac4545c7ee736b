import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';

export interface Point {
  lat: number;
  lng: number;
}

export const lngLat = ({ lat, lng }: Point): [number, number] => [lng, lat];

const exactMetres = (from: Point, to: Point) => distance(lngLat(from), lngLat(to), { units: 'meters' });

export const metresBetween = (from: Point, to: Point): number => Math.round(exactMetres(from, to));

export const pathMetres = (path: readonly Point[]): number =>
  Math.round(path.reduce((sum, point, index) => sum + exactMetres(path[index - 1] ?? point, point), 0));

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type Compass = (typeof COMPASS)[number];

export const compassTo = (from: Point, to: Point): Compass =>
  COMPASS[(Math.round(bearing(lngLat(from), lngLat(to)) / 45) + 8) % 8] ?? 'n';

/** The point `metres` along the straight line, stopping at its end. */
export function stepTowards(from: Point, to: Point, metres: number): Point {
  const share = metres / exactMetres(from, to);
  if (!(share < 1)) return { lat: to.lat, lng: to.lng };
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}

/** Degrees that span at least `metres` both ways anywhere in the district, for cheap first cuts. */
export const degreesAround = (metres: number): number => metres / 100_000;

export const pickupOf = (order: { pickupLat: number; pickupLng: number }): Point => ({
  lat: order.pickupLat,
  lng: order.pickupLng,
});

export const dropOf = (order: { dropLat: number; dropLng: number }): Point => ({
  lat: order.dropLat,
  lng: order.dropLng,
});
