import type { Order } from '@partner/domain/contract/orders';
import { dropOf, metresBetween, pickupOf, type Point } from '@partner/domain/rules/geo';

/** Where the partner is heading: `return` takes the goods of an ended order back to the seller. */
export type Leg = 'pickup' | 'drop' | 'return';

export type MarkerKind = 'pickup' | 'drop' | 'partner';
export type LineKind = 'ridden' | 'later' | 'ahead';

/** What any of the three maps draws, back to front. */
export interface Scene {
  lines: { kind: LineKind; points: Point[] }[];
  markers: { kind: MarkerKind; point: Point }[];
  /** What to keep in view while following the partner. */
  focus: Point[];
}

export interface MapProps {
  scene: Scene;
  /** False once the partner has moved the map by hand. */
  following: boolean;
  onMoved: () => void;
  /** The room to leave for what floats over the map's edges. */
  padding: { top: number; right: number; bottom: number; left: number };
}

type Route = Pick<Order, 'pickupLat' | 'pickupLng' | 'dropLat' | 'dropLng' | 'polyline'>;

/** The first point of the route that is still ahead: the end of the stretch that the partner is beside. */
function nextIndex(route: Point[], partner: Point): number {
  const detours = route.map((point, index) => {
    const before = route[index - 1];
    if (!before) return Infinity;
    return metresBetween(before, partner) + metresBetween(partner, point) - metresBetween(before, point);
  });
  return detours.indexOf(Math.min(...detours));
}

export function sceneFor(order: Route, leg: Leg, partner: Point | null): Scene {
  const [pickup, drop] = [pickupOf(order), dropOf(order)];
  const route = [pickup, ...(order.polyline ?? []), drop];
  const here = partner ? [{ lat: partner.lat, lng: partner.lng }] : [];
  const markers: Scene['markers'] = [
    ...(leg === 'return' ? [] : [{ kind: 'drop' as const, point: drop }]),
    { kind: 'pickup', point: pickup },
    ...here.map((point) => ({ kind: 'partner' as const, point })),
  ];

  const passed = leg === 'drop' && partner ? nextIndex(route, partner) : 0;
  const ahead = [...here, ...(leg === 'drop' ? route.slice(passed) : [pickup])];
  const lines: Scene['lines'] = [
    { kind: 'ridden', points: [...route.slice(0, passed), ...here] },
    { kind: 'later', points: leg === 'pickup' ? route : [] },
    { kind: 'ahead', points: ahead },
  ];
  return { lines: lines.filter(({ points }) => points.length > 1), markers, focus: ahead };
}
