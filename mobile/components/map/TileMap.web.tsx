import { lazy, Suspense } from 'react';
import { SketchMap } from './SketchMap';
import type * as Native from './TileMap';

export const canDrawTiles: typeof Native.canDrawTiles = () => true;

// Leaflet is fetched only where a token is set. If that fails, the sketch stays.
const LeafletMap = lazy<typeof Native.TileMap>(() =>
  import('./LeafletMap').then(
    (module) => ({ default: module.LeafletMap }),
    () => ({ default: SketchMap }),
  ),
);

export const TileMap: typeof Native.TileMap = (props) => (
  <Suspense fallback={<SketchMap {...props} />}>
    <LeafletMap {...props} />
  </Suspense>
);
