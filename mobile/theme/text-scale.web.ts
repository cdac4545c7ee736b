/** React Native's sizes are pixels on the web, so the browser's font-size setting is applied by hand. */
export const browserTextScale: number = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
