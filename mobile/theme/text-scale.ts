/** A phone scales text by itself, so there is nothing to add. */
export const browserTextScale: number = 1;
