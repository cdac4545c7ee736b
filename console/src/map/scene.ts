import { dropOf, pickupOf, type Point } from '@partner/domain/rules/geo';
import type { OrderFacts } from '@partner/domain/contract/orders';

export interface Pin extends Point {
  id: string;
  kind: 'pickup' | 'drop' | 'partner';
  /** Plain text, for the tooltip and for screen readers. */
  label: string;
  small?: boolean;
  /** For a position that is no longer recent. */
  faded?: boolean;
  onClick?: () => void;
  onDrag?: (to: Point) => void;
}

/** Drawn on a canvas, so there may be thousands. */
export interface Dot extends Point {
  id: string;
  kind: 'idle' | 'busy' | 'stale' | 'mocked';
  label: string;
}

export interface Line {
  kind: 'route' | 'faint' | 'trail';
  points: readonly Point[];
}

export interface Scene {
  pins: readonly Pin[];
  lines?: readonly Line[];
  dots?: readonly Dot[];
}

/** The stored route, else the straight line. */
export const routeOf = (order: OrderFacts): Point[] => order.polyline ?? [pickupOf(order), dropOf(order)];
