/** Milliseconds, on and off in turn. Long, to be felt on a moving scooter. */
export const VIBRATION = [700, 250, 700, 250, 700, 250, 700];
