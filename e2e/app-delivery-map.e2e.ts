import { expect, type Locator, type Page } from '@playwright/test';
import { north, PICKUP } from '../backend/test/actors.ts';
import { button, moveTo } from './support/app.ts';
import { test } from './support/delivery.ts';
import { samplePhoto } from './support/town.ts';

async function drag(page: Page, target: Locator, by: { x: number; y: number }) {
  const box = await target.boundingBox();
  const [x, y] = [(box?.x ?? 0) + (box?.width ?? 0) / 2, (box?.y ?? 0) + (box?.height ?? 0) / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + by.x, y + by.y, { steps: 6 });
  await page.mouse.up();
}

test('with no token the sketch is drawn, follows, recentres, and asks no other host', async ({
  courier,
  town,
}) => {
  const hosts = new Set<string>();
  const partner = await courier({
    prepare: async (page) => page.on('request', (request) => hosts.add(new URL(request.url()).host)),
  });
  const { page } = partner;
  await partner.takeOrder();

  const sketch = page.getByRole('img', { name: 'Sketch of the route' });
  const route = () => sketch.locator('polyline').last().getAttribute('points');
  const followed = await route();
  await drag(page, sketch, { x: 80, y: 30 });
  await expect.poll(route).not.toBe(followed);
  await partner.tap('Recentre the map');
  await expect.poll(route).toBe(followed);
  await moveTo(page, north(PICKUP, -500));
  await expect.poll(route).not.toBe(followed);

  await drag(page, page.getByRole('list'), { x: 0, y: -90 });
  await partner.sees('Blue gate behind the school');
  await partner.tap('Make the map larger');
  await expect(button(page, 'Navigate')).toBeHidden();
  await expect(button(page, 'Arrived at pickup')).toBeVisible();
  expect([...hosts].filter(Boolean)).toEqual([new URL(town.url).host]);
});

test('with a token Mapbox tiles are drawn with their credit, and the sketch when they fail', async ({
  courier,
  town,
}) => {
  const tile = await samplePhoto(256, 256);
  const asked: string[] = [];
  let status = 200;
  const partner = await courier({
    async prepare(page) {
      const config = await town.admin.get('/config');
      await page.route('**/api/config', (route) =>
        route.fulfill({ json: { ...config, mapboxToken: 'pk.test' } }),
      );
      await page.context().route('https://api.mapbox.com/**', (route) => {
        asked.push(route.request().url());
        return route.fulfill({
          status,
          body: tile,
          contentType: 'image/jpeg',
          headers: { 'access-control-allow-origin': '*' },
        });
      });
    },
  });
  const { page } = partner;
  await partner.takeOrder();

  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expect(page.locator('.leaflet-marker-icon')).toHaveCount(3);
  await partner.sees('© Mapbox © OpenStreetMap');
  expect(asked.at(-1)).toMatch(
    /\/styles\/v1\/mapbox\/streets-v12\/tiles\/256\/1\d\/\d+\/\d+\?access_token=pk\.test$/,
  );
  await drag(page, page.locator('.leaflet-container'), { x: 80, y: 0 });
  await partner.tap('Recentre the map');

  status = 401;
  await page.reload();
  await expect(page.getByRole('img', { name: 'Sketch of the route' })).toBeVisible();
  await partner.arrive('at_pickup', PICKUP);
  await partner.sees('Enter pickup code');
  await expect(page.locator('.leaflet-container')).toBeHidden();
});
