import { metresBetween } from '@partner/domain/rules/geo';
import { describe, expect, it } from 'vitest';
import { fit, project, zoomed } from './camera';
import { placeLabels } from './labels';
import { sceneFor } from './scene';

const pickup = { lat: 25, lng: 88.14 };
const bend = { lat: 25.02, lng: 88.14 };
const drop = { lat: 25.02, lng: 88.17 };
const order = { pickupLat: 25, pickupLng: 88.14, dropLat: 25.02, dropLng: 88.17, polyline: [bend] };
const size = { width: 360, height: 400 };
const padding = { top: 100, right: 70, bottom: 60, left: 50 };

describe('the route', () => {
  it('leads to the pickup first, with the stored route still to come', () => {
    const partner = { lat: 24.99, lng: 88.13 };
    expect(sceneFor(order, 'pickup', partner).lines).toEqual([
      { kind: 'later', points: [pickup, bend, drop] },
      { kind: 'ahead', points: [partner, pickup] },
    ]);
  });

  it('splits at the partner, and never leads back to a bend already passed', () => {
    const partner = { lat: 25.0201, lng: 88.141 };
    expect(sceneFor(order, 'drop', partner).lines).toEqual([
      { kind: 'ridden', points: [pickup, bend, partner] },
      { kind: 'ahead', points: [partner, drop] },
    ]);
  });

  it('is drawn whole without a position', () => {
    expect(sceneFor(order, 'drop', null).lines).toEqual([{ kind: 'ahead', points: [pickup, bend, drop] }]);
  });

  it("leaves out the customer's door on the way back", () => {
    expect(sceneFor(order, 'return', bend).markers.map(({ kind }) => kind)).toEqual(['pickup', 'partner']);
  });
});

describe('the sketch', () => {
  const camera = fit([pickup, drop], size, padding);

  it('is to scale, north up, and clear of the floating buttons', () => {
    const [from, to] = [project(pickup, camera), project(drop, camera)];
    const drawnM = Math.hypot(to.x - from.x, to.y - from.y) * camera.metresPerPixel;
    expect(drawnM / metresBetween(pickup, drop)).toBeCloseTo(1, 2);
    expect(to.y).toBeLessThan(from.y);
    expect([Math.round(from.x), Math.round(to.x)]).toEqual([50, 290]);
  });

  it('centres a single point, at a scale that shows its surroundings', () => {
    const close = fit([pickup, pickup], size, padding);
    expect(project(pickup, close)).toEqual({ x: expect.closeTo(170), y: expect.closeTo(220) });
    expect(close.metresPerPixel).toBeGreaterThan(1);
  });

  it('zooms about the fingers', () => {
    const at = project(drop, camera);
    expect(project(drop, zoomed(camera, 2, at))).toEqual({
      x: expect.closeTo(at.x),
      y: expect.closeTo(at.y),
    });
  });

  it('drops the names that would touch another, a marker or the edge', () => {
    const names = [
      { text: 'Mirchak', x: 100, y: 100 },
      { text: 'Too close', x: 130, y: 105 },
      { text: 'On the marker', x: 200, y: 300 },
      { text: 'Off the edge', x: 350, y: 200 },
      { text: 'Sahapur', x: 100, y: 200 },
    ];
    const labels = placeLabels(names, { x: 0, y: 0, ...size }, [{ x: 180, y: 280, width: 40, height: 56 }]);
    expect(labels.map(({ text }) => text)).toEqual(['Mirchak', 'Sahapur']);
  });
});
