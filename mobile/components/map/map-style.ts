import type { IconName } from '@/components/ui/Icon';
import { mapColors } from '@/theme';
import type { LineKind, MarkerKind } from './scene';

export const LINES: Record<LineKind, { color: string; width: number; dash?: number[] }> = {
  ahead: { color: mapColors.partner, width: 5 },
  later: { color: mapColors.drop, width: 3, dash: [6, 8] },
  ridden: { color: mapColors.ridden, width: 4 },
};

export const MARKER_WIDTH = 40;

/** A stop stands on a stem above its point, so the partner's marker never hides it. */
export const MARKERS: Record<MarkerKind, { icon: IconName; height: number; anchorY: number }> = {
  pickup: { icon: 'storefront', height: 56, anchorY: 56 },
  drop: { icon: 'home', height: 56, anchorY: 56 },
  partner: { icon: 'bicycle', height: 40, anchorY: 20 },
};
