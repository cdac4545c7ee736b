import type { RefusalCode } from '@partner/domain/refusals/catalog';

const ascii = (bytes: Uint8Array, from: number, to?: number) =>
  String.fromCharCode(...bytes.subarray(from, to));

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** The end marker counts only after the picture's data starts: the thumbnail in the header has its own. */
function jpegIsWhole(bytes: Uint8Array): boolean {
  let scan = 2;
  while (bytes[scan] === 0xff && bytes[scan + 1] !== START_OF_SCAN) {
    scan += 2 + (bytes[scan + 2] ?? 0) * 256 + (bytes[scan + 3] ?? 0);
  }
  for (let at = bytes.length - 1; at > scan; at--) {
    if (bytes[at] === END_OF_IMAGE && bytes[at - 1] === 0xff) return true;
  }
  return false;
}

/** What a decoder would let through: it fills in a cut-off picture, and a browser's draws an SVG. */
export function photoFault(bytes: Uint8Array): RefusalCode | null {
  if (bytes.length === 0) return 'image_empty';
  const start = ascii(bytes, 0, 200);
  if (start.startsWith('\xff\xd8')) return jpegIsWhole(bytes) ? null : 'image_damaged';
  if (start.startsWith('\x89PNG')) return ascii(bytes, -4096).includes('IEND') ? null : 'image_damaged';
  return /^(\xef\xbb\xbf)?\s*</.test(start) ? 'image_not_a_photo' : null;
}
