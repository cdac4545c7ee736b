import { metresBetween, type Point } from '../geo.ts';
import type { Language } from '../partners.ts';
import { PLACE_ROWS } from './place-list.ts';

export interface Place extends Point {
  name: string;
  bengali: string;
}

export const PLACES: readonly Place[] = PLACE_ROWS.map(([name, bengali, lat, lng]) => ({
  name,
  bengali,
  lat,
  lng,
}));

const BY_NAME = new Map(PLACES.map((place) => [place.name.toLowerCase(), place]));

export const nearestPlace = (point: Point): Place =>
  PLACES.reduce((best, place) => (metresBetween(point, place) < metresBetween(point, best) ? place : best));

/** A listed place in the reader's script; any other name stays as the operator typed it. */
export const areaName = (name: string, language: Language): string =>
  (language === 'bn' && BY_NAME.get(name.toLowerCase())?.bengali) || name;
