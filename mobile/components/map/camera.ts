import type { Point } from '@partner/domain/rules/geo';
import type { MapProps } from './scene';

const METRES_PER_DEGREE = 111_195;
/** Malda spans under one degree of latitude, so one flat scale serves the whole district. */
const EAST_SHRINK = Math.cos((25 * Math.PI) / 180);
/** Keeps some surroundings in view when the partner stands on the pin. */
const LEAST_SPAN_M = 500;

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Camera {
  /** The point at the view's top left corner. */
  corner: Point;
  metresPerPixel: number;
}

const moved = ({ lat, lng }: Point, eastM: number, southM: number): Point => ({
  lat: lat - southM / METRES_PER_DEGREE,
  lng: lng + eastM / (METRES_PER_DEGREE * EAST_SHRINK),
});

export const project = (point: Point, { corner, metresPerPixel }: Camera): Pixel => ({
  x: ((point.lng - corner.lng) * METRES_PER_DEGREE * EAST_SHRINK) / metresPerPixel,
  y: ((corner.lat - point.lat) * METRES_PER_DEGREE) / metresPerPixel,
});

/** The north-west and south-east corners of a box around the points. */
export function boundsOf(points: Point[]): [Point, Point] {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  const northWest = { lat: Math.max(...lats), lng: Math.min(...lngs) };
  const southEast = { lat: Math.min(...lats), lng: Math.max(...lngs) };
  const span = project(southEast, { corner: northWest, metresPerPixel: 1 });
  const grow = Math.max(0, LEAST_SPAN_M - Math.max(span.x, span.y)) / 2;
  return [moved(northWest, -grow, -grow), moved(southEast, grow, grow)];
}

export const panned = (camera: Camera, by: Pixel): Camera => ({
  ...camera,
  corner: moved(camera.corner, -by.x * camera.metresPerPixel, -by.y * camera.metresPerPixel),
});

export function zoomed(camera: Camera, factor: number, about: Pixel): Camera {
  const { corner } = panned(camera, { x: -about.x, y: -about.y });
  return panned(
    { corner, metresPerPixel: Math.min(400, Math.max(0.5, camera.metresPerPixel / factor)) },
    about,
  );
}

export function fit(points: Point[], size: Size, padding: MapProps['padding']): Camera {
  const [corner, opposite] = boundsOf(points);
  const span = project(opposite, { corner, metresPerPixel: 1 });
  const width = Math.max(size.width - padding.left - padding.right, 24);
  const height = Math.max(size.height - padding.top - padding.bottom, 24);
  const metresPerPixel = Math.max(span.x / width, span.y / height);
  return panned(
    { corner, metresPerPixel },
    {
      x: padding.left + (width - span.x / metresPerPixel) / 2,
      y: padding.top + (height - span.y / metresPerPixel) / 2,
    },
  );
}

/** The side of a grid square: the first round distance that is easy to see. */
export const gridMetres = ({ metresPerPixel }: Camera): number =>
  [50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000].find((side) => side / metresPerPixel >= 44) ??
  Math.ceil(metresPerPixel * 44);
