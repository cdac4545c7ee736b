import polyline from '@mapbox/polyline';
import { metresBetween, type Point } from './geo.ts';
import { checkServiceArea } from './malda/service-area.ts';
import { clean, refused, type Parsed } from './parsed.ts';

/** A road route may stop short of a doorstep, but not by more than this. */
const END_SLACK_M = 1000;

export function parseRoute(route: string | Point[], pickup: Point, drop: Point): Parsed<Point[]> {
  const points =
    typeof route === 'string' ? polyline.decode(route.trim()).map(([lat, lng]) => ({ lat, lng })) : route;
  const ends = (point: Point | undefined, stop: Point) => point && metresBetween(point, stop) <= END_SLACK_M;
  const sound =
    points.length > 1 &&
    points.every((point) => checkServiceArea(point).ok) &&
    ends(points[0], pickup) &&
    ends(points.at(-1), drop);
  return sound ? clean(points) : refused('not_a_route');
}
