import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { lngLat, type Point } from '../geo.ts';
import { clean, refused, type Parsed } from '../parsed.ts';

/** Longitude, latitude. Encloses the district and reaches up to 2.5 km past its edge (docs/malda.md). */
// prettier-ignore
export const SERVICE_AREA: [number, number][] = [
  [87.751, 25.394], [87.783, 25.318], [87.845, 25.283], [87.813, 25.23], [87.758, 25.224],
  [87.781, 25.084], [87.943, 24.966], [87.945, 24.925], [87.882, 24.855], [87.947, 24.769],
  [87.942, 24.695], [87.973, 24.655], [88.018, 24.65], [88.078, 24.714], [88.119, 24.797],
  [88.146, 24.798], [88.154, 24.835], [88.188, 24.86], [88.159, 24.921], [88.175, 24.934],
  [88.219, 24.947], [88.248, 24.916], [88.253, 24.865], [88.335, 24.857], [88.361, 24.888],
  [88.354, 24.928], [88.406, 24.933], [88.428, 24.989], [88.454, 25.005], [88.467, 25.038],
  [88.453, 25.054], [88.459, 25.12], [88.477, 25.148], [88.455, 25.204], [88.479, 25.27],
  [88.459, 25.284], [88.452, 25.324], [88.421, 25.33], [88.372, 25.304], [88.273, 25.332],
  [88.254, 25.311], [88.214, 25.327], [88.188, 25.305], [88.165, 25.318], [88.138, 25.309],
  [88.125, 25.325], [88.127, 25.438], [88.094, 25.46], [88.083, 25.504], [88.037, 25.506],
  [87.966, 25.552], [87.876, 25.531], [87.813, 25.453], [87.777, 25.461], [87.749, 25.419],
  [87.751, 25.394],
];

export const TOWN_CENTRE: Point = { lat: 24.99961, lng: 88.1455 };

const inside = (point: Point) =>
  booleanPointInPolygon(lngLat(point), { type: 'Polygon', coordinates: [SERVICE_AREA] });

export function checkServiceArea(point: Point): Parsed<Point> {
  if (inside(point)) return clean(point);
  return refused(inside({ lat: point.lng, lng: point.lat }) ? 'swapped_coordinates' : 'outside_service_area');
}
