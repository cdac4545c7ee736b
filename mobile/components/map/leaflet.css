/* The layout that Leaflet needs. Its own style sheet links pictures for controls that we do not use. */
.leaflet-container {
  overflow: hidden;
  touch-action: none;
  user-select: none;
  cursor: grab;
}

.leaflet-pane,
.leaflet-pane > svg,
.leaflet-layer,
.leaflet-tile-container,
.leaflet-tile,
.leaflet-marker-icon {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}

.leaflet-zoom-animated {
  transform-origin: 0 0;
}

.leaflet-tile:not(.leaflet-tile-loaded) {
  visibility: hidden;
}

.leaflet-tile-pane {
  z-index: 1;
}

.leaflet-overlay-pane {
  z-index: 2;
}

.leaflet-marker-pane {
  z-index: 3;
}
