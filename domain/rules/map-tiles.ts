/** The only tile host that the app and the console use. */
export const mapboxTileTemplate = (token: string): string =>
  `https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}?access_token=${encodeURIComponent(token)}`;
