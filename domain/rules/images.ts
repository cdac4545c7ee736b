/** The phone compresses to a decimal megabyte and the server takes a binary one, so either reading of "1 MB" holds. */
export const PHOTO_TARGET_BYTES = 1_000_000;
export const MAX_UPLOAD_BYTES = 1024 * 1024;

/** Tried in turn until the JPEG fits. The first keeps the small print on a card readable. */
export const PHOTO_STEPS = [
  { longSide: 2000, quality: 80 },
  { longSide: 1600, quality: 65 },
  { longSide: 1200, quality: 50 },
] as const;
