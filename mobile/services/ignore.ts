/** For a failure that a later retry, or the readiness check, deals with. */
export const ignore = (): void => undefined;
