import { metresBetween, pathMetres, type Point } from './geo.ts';

/** In paise. `perKm` is a multiple of 10, so that 100 m is a whole number of paise. */
export interface Rates {
  basePay: number;
  perKm: number;
}

const tenthsOfKm = (metres: number) => Math.ceil(metres / 100);

/** The kilometres that are paid for, as shown in the pay sum: 4,001 m is "4.1". */
export const paidKm = (metres: number): string => (tenthsOfKm(metres) / 10).toFixed(1);

export const payFor = (metres: number, { basePay, perKm }: Rates): number =>
  basePay + (perKm / 10) * tenthsOfKm(metres);

export function tripMetres(
  trip: { pickup: Point; drop: Point; statedM?: number | null; polyline?: readonly Point[] | null },
  roadFactor: number,
): number {
  if (trip.statedM) return trip.statedM;
  if (trip.polyline) return pathMetres(trip.polyline);
  return Math.round(metresBetween(trip.pickup, trip.drop) * roadFactor);
}

/** The distance paid when an order is cancelled or failed after pickup. */
export const cancelledMetres = (ride: { travelledM: number; tripM: number; reachedDrop: boolean }): number =>
  Math.max(ride.travelledM, ride.reachedDrop ? ride.tripM : 0);
