/** The service serves the web build itself. */
export const origin: string = window.location.origin;
