import type { Pixel, Size } from './camera';

export interface Box extends Pixel, Size {}

const LABEL_HEIGHT = 18;
/** Generous for 12 px letters of either script, since text cannot be measured before it is drawn. */
const LETTER_WIDTH = 7;
const GAP = 6;
const MOST_LABELS = 9;

const overlap = (a: Box, b: Box) =>
  a.x < b.x + b.width + GAP &&
  b.x < a.x + a.width + GAP &&
  a.y < b.y + b.height + GAP &&
  b.y < a.y + a.height + GAP;

/** The names that fit inside `room` without touching each other or anything in `taken`. */
export function placeLabels(names: (Pixel & { text: string })[], room: Box, taken: Box[]) {
  const labels: (Box & { text: string })[] = [];
  for (const { text, x, y } of names) {
    const width = text.length * LETTER_WIDTH + GAP;
    const box = { x: x - width / 2, y: y - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT };
    const inside =
      box.x >= room.x &&
      box.y >= room.y &&
      box.x + width <= room.x + room.width &&
      box.y + box.height <= room.y + room.height;
    if (inside && ![...taken, ...labels].some((other) => overlap(box, other))) labels.push({ ...box, text });
    if (labels.length === MOST_LABELS) break;
  }
  return labels;
}

/** Dots along a line, so that no name is struck through by it. */
export const dotsAlong = (line: Pixel[]): Box[] =>
  line.flatMap((to, index) => {
    const from = line[index - 1] ?? to;
    const steps = Math.min(60, Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / 20));
    return Array.from({ length: steps }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / steps,
      y: from.y + ((to.y - from.y) * step) / steps,
      width: 0,
      height: 0,
    }));
  });
