import { compassTo, type Point } from '@partner/domain/rules/geo';
import { checkArrival } from '@partner/domain/rules/stages';
import { useAppState } from '@/hooks/useAppState';
import { useServerNow } from '@/hooks/useServerNow';

/** How far and which way, by the same rule that judges an arrival. Null without a good, recent fix. */
export function useBearing(stop: Point) {
  const position = useAppState((state) => state.position);
  const now = useServerNow(5000);
  const { near, distanceM } = checkArrival(stop, position && { ...position, ageMs: now - position.at });
  return position && distanceM !== null ? { near, distanceM, compass: compassTo(position, stop) } : null;
}
