import type * as Native from './phone-model';

/** Browsers no longer tell the model, and Expo's guess at it brings a whole user-agent parser. */
export const phoneModel: typeof Native.phoneModel = null;
