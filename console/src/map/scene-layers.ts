import * as L from 'leaflet';
import { dotStyles, lineStyles, pinIcon, textElement } from './drawing';
import type { Dot, Line, Pin } from './scene';

interface Drawn<Item, Layer> {
  item: Item;
  layer: Layer;
}

interface Painter<Item, Layer> {
  /** `current` gives the item as of the latest scene. */
  create(current: () => Item): Layer;
  update(layer: Layer, item: Item, before: Item): void;
}

/** Keeps one layer an item and touches only what changed, so that a tooltip or a drag outlives a refresh. */
function keepInStep<Item extends Pin | Dot, Layer extends L.Marker | L.CircleMarker>(
  map: L.Map,
  painter: Painter<Item, Layer>,
) {
  const drawn = new Map<string, Drawn<Item, Layer>>();
  return (items: readonly Item[]) => {
    const gone = new Set(drawn.keys());
    for (const item of items) {
      gone.delete(item.id);
      const known = drawn.get(item.id);
      if (known) {
        const before = known.item;
        known.item = item;
        if (item.lat !== before.lat || item.lng !== before.lng) known.layer.setLatLng([item.lat, item.lng]);
        painter.update(known.layer, item, before);
      } else {
        const current = () => drawn.get(item.id)?.item ?? item;
        const layer = painter.create(current);
        layer.bindTooltip(() => textElement(current().label), { direction: 'top', opacity: 1 }).addTo(map);
        drawn.set(item.id, { item, layer });
        painter.update(layer, item, item);
      }
    }
    for (const id of gone) {
      drawn.get(id)?.layer.remove();
      drawn.delete(id);
    }
  };
}

export const pinLayer = (map: L.Map) =>
  keepInStep<Pin, L.Marker>(map, {
    create(current) {
      const pin = current();
      const marker = L.marker(pin, { icon: pinIcon(pin), draggable: Boolean(pin.onDrag), keyboard: false });
      marker.on('click', () => current().onClick?.());
      return marker.on('dragend', () => current().onDrag?.(marker.getLatLng()));
    },
    update(marker, pin, before) {
      if (pin.small !== before.small || pin.faded !== before.faded) marker.setIcon(pinIcon(pin));
      marker.setZIndexOffset(pin.small ? 0 : 1000);
      marker.getElement()?.setAttribute('role', 'img');
      marker.getElement()?.setAttribute('aria-label', pin.label);
    },
  });

export function dotLayer(map: L.Map) {
  const styles = dotStyles();
  return keepInStep<Dot, L.CircleMarker>(map, {
    create: (current) => L.circleMarker(current(), styles[current().kind]),
    update(circle, dot, before) {
      if (dot.kind !== before.kind) circle.setStyle(styles[dot.kind]);
    },
  });
}

export function lineLayer(map: L.Map) {
  const styles = lineStyles();
  const group = L.layerGroup().addTo(map);
  // Not on the canvas, where each change of line would repaint every dot.
  const renderer = L.svg();
  let shown = '';
  return (lines: readonly Line[]) => {
    const wanted = JSON.stringify(lines);
    if (wanted === shown) return;
    shown = wanted;
    group.clearLayers();
    for (const { kind, points } of lines)
      group.addLayer(L.polyline([...points], { ...styles[kind], renderer, interactive: false }));
  };
}
