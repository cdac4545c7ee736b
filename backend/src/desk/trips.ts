import type { TripInput } from '@partner/domain/contract/desk';
import type { Cause } from '@partner/domain/refusals/catalog';
import { dropOf, pickupOf } from '@partner/domain/rules/geo';
import { nearestPlace } from '@partner/domain/rules/malda/places';
import { checkServiceArea } from '@partner/domain/rules/malda/service-area';
import { tripMetres } from '@partner/domain/rules/pay';
import { parseRoute } from '@partner/domain/rules/route';
import { invalid } from '../common/refusal.ts';

const LONGEST_TRIP_M = 200_000;

/** Checks a trip's points and route, and works out its length and area names. */
export function planTrip(input: TripInput, roadFactor: number) {
  const stops = { pickup: pickupOf(input), drop: dropOf(input) };
  const causes: Record<string, Cause> = {};
  for (const [name, point] of Object.entries(stops)) {
    const checked = checkServiceArea(point);
    if (!checked.ok) causes[`${name}Lat`] = causes[`${name}Lng`] = checked.cause;
  }
  if (Object.keys(causes).length > 0) throw invalid(causes);

  const route = input.polyline?.length ? parseRoute(input.polyline, stops.pickup, stops.drop) : null;
  if (route && !route.ok) throw invalid({ polyline: route.cause });
  const polyline = route?.value ?? null;
  const tripM = tripMetres({ ...stops, statedM: input.tripKm, polyline }, roadFactor);
  if (tripM > LONGEST_TRIP_M) throw invalid({ polyline: 'too_long' });
  return {
    tripM,
    polyline,
    pickupArea: nearestPlace(stops.pickup).name,
    dropArea: nearestPlace(stops.drop).name,
  };
}
