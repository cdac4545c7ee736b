import { metresBetween, pickupOf } from '@partner/domain/rules/geo';
import { DROP, north, PICKUP } from '../backend/test/actors.ts';
import { card, expectReadable, field, fillIn, loseNextReply, press } from './support/desk.ts';
import { expect, openConsole, test } from './support/fixtures.ts';
import { unusedNumber } from './support/town.ts';

const MARKUP = '<img src=x onerror="document.title=1">';

const typedOrder = (customerPhone: string) => ({
  'Seller’s name': 'Sample Stores',
  'Seller’s phone': '03512 252000',
  'Pickup address': 'Beside the post office',
  'Pickup pin': `${PICKUP.lat}, ${PICKUP.lng}`,
  'Customer’s name': 'Sample Customer',
  'Customer’s phone': customerPhone,
  'Drop address': 'Blue gate',
  'Drop pin': `${DROP.lat}, ${DROP.lng}`,
});

test('a dispatcher enters an order, sees its pay first, and follows it to the door', async ({
  page,
  town,
}) => {
  const rider = await town.rider(north(PICKUP, 600));
  await openConsole(page, '/', await town.staffAccount('operations'));
  await expect(page.getByText('1 free')).toBeVisible();
  await page.getByRole('link', { name: 'New order' }).click();

  await fillIn(page, {
    'Seller’s name': 'মা তারা Stores',
    'Seller’s phone': '03512 252000',
    'Pickup address': 'Shop 4',
  });
  await page.getByRole('combobox', { name: 'Jump to a place' }).fill('মীরচক');
  await expect(page.locator('.leaflet-control-scale')).toHaveText('200 m');
  await expect(field(page, 'Pickup pin')).toHaveValue('');
  await page.getByRole('group', { name: 'Map', exact: true }).click();
  await fillIn(page, {
    'Customer’s name': 'Sample Customer',
    'Customer’s phone': '৯৮৩২০ ৫৫৫০২',
    'Drop address': 'Blue gate',
    'Drop pin': `https://maps.example/place/@25.1,88.2,17z/data=!3d${DROP.lat}!4d${DROP.lng}`,
    Items: '৫',
    'Road distance in km': '৪.০০১ km',
  });
  await expect(page.getByRole('status', { name: 'Partner’s pay' })).toContainText(
    '₹25 base + 4.1 km × ₹8₹57.80',
  );
  await expectReadable(page);
  await press(page, 'Create order');

  await expect(card(page, 'Offers')).toContainText('Ringing');
  const order = await town.admin.order({ id: new URL(page.url()).searchParams.get('id') });
  expect(order).toMatchObject({
    customerPhone: '+919832055502',
    itemsCount: 5,
    payout: 5780,
    dropLat: DROP.lat,
    pickupArea: 'Mirchak',
  });
  expect(metresBetween(pickupOf(order), PICKUP)).toBeLessThan(100);
  await expect(page.getByRole('link', { name: 'Seller’s slip' })).toHaveAttribute('href', order.sellerUrl);
  await expect(page.getByRole('link', { name: 'tracking page' })).toHaveAttribute('href', order.trackingUrl);

  await rider.accept();
  await rider.upload([500, 400].map((metres) => rider.fix(north(PICKUP, metres), 0, { orderId: order.id })));
  await rider.step(order, 'at_pickup', {
    position: { ...north(pickupOf(order), 400), accuracyM: 10 },
    overrideReason: 'wrong_pin',
  });
  await expect(card(page, 'Timeline')).toContainText(
    'Override, 400 m from the pin: the pin is in the wrong place',
  );
  const createdInIndia = new Date(order.createdAt)
    .toLocaleTimeString('en-US', { timeZone: 'Asia/Kolkata' })
    .slice(0, -3);
  await expect(card(page, 'Timeline')).toContainText(createdInIndia);
  await expect(card(page, 'Offers')).toContainText('Accepted');

  await press(page, 'Customer’s code and text');
  const { deliveryOtp } = await town.admin.get(`/track/${order.trackingToken}`);
  await expect(page.getByRole('dialog')).toContainText(
    `code ${deliveryOtp} once you have the goods. ${order.trackingUrl}`,
  );
  await press(page, 'Close');
  expect((await town.admin.get(`/ops/audit?subjectId=${order.id}`)).items[0].action).toBe('order.show_code');

  for (const stage of ['picked_up', 'at_drop', 'delivered'])
    await rider.step({ ...order, deliveryOtp }, stage);
  await expect(card(page, 'Timeline')).toContainText('Paid ₹57.80');
  await page.reload();
  await expect(page.getByText('Trail of 2 positions')).toBeVisible();
  await expectReadable(page);

  await page.getByRole('link', { name: 'Copy as new order' }).click();
  await expect(field(page, 'Drop address')).toHaveValue('Blue gate');
  await expect(field(page, 'Road distance in km')).toHaveValue('');
  await page.goto('/console/orders/new/');
  await field(page, 'Seller’s name').fill('তারা');
  await press(page, 'মা তারা Stores, Mirchak');
  await expect(field(page, 'Pickup address')).toHaveValue('Shop 4');
  await expect(field(page, 'Pickup pin')).toHaveValue(
    `${order.pickupLat.toFixed(6)}, ${order.pickupLng.toFixed(6)}`,
  );
});

test('a typed order outlives mistakes, another page, an ended session and a lost reply, and is made once', async ({
  page,
  town,
}) => {
  const phone = unusedNumber();
  const account = await town.staffAccount('operations');
  await openConsole(page, '/orders/new/', account);
  await fillIn(page, {
    ...typedOrder('98320'),
    'Drop pin': `${DROP.lng}, ${DROP.lat}`,
    'Road distance in km': '4,5',
  });
  await press(page, 'Create order');
  await expect(field(page, 'Drop pin')).toHaveAccessibleDescription(/swapped/);
  await expect(field(page, 'Customer’s phone')).toHaveAccessibleDescription(/ten digits/);
  await expect(field(page, 'Road distance in km')).toHaveAccessibleDescription(/comma/);

  const route = `${PICKUP.lat}, ${PICKUP.lng}\n25.02, 88.17\n${DROP.lat}, ${DROP.lng}`;
  await fillIn(page, { ...typedOrder(phone), 'Road distance in km': '', Route: route, Items: '0' });
  await press(page, 'Create order');
  await expect(field(page, 'Items')).toHaveAccessibleDescription('This is too small.');
  await field(page, 'Items').fill('2');

  await page.getByRole('link', { name: 'Back to Dispatch' }).click();
  await page.getByRole('link', { name: 'New order' }).click();
  await expect(field(page, 'Customer’s phone')).toHaveValue(phone);

  const token = await page.evaluate(() => JSON.parse(localStorage['console.session']).token);
  await page.request.post('/api/ops/auth/sign-out', { headers: { Authorization: `Bearer ${token}` } });
  const again = page.getByRole('dialog', { name: 'Your session has ended' });
  await again.getByLabel('Password').fill(account.password);
  await press(again, 'Sign in');
  await expect(again).toBeHidden();

  await loseNextReply(page, '**/api/ops/orders');
  await press(page, 'Create order');
  await expect(page.getByRole('main').getByRole('alert')).toContainText('did not answer');
  await press(page, 'Create order');
  await expect(page.getByText('Stored route')).toBeVisible();
  expect((await town.admin.get(`/ops/orders?search=${phone}`)).items).toMatchObject([
    { itemsCount: 2, polyline: { length: 3 } },
  ]);
  await page.getByRole('link', { name: 'Back to Dispatch' }).click();
  await page.getByRole('link', { name: 'New order' }).click();
  await expect(field(page, 'Customer’s phone')).toHaveValue('');
});

test('the board follows orders by status, finds one, and shows markup as text', async ({ page, town }) => {
  await openConsole(page);
  await expect(page.getByText('No orders here')).toBeVisible();
  const rider = await town.rider();
  const carried = await town.admin.createOrder({ customerName: MARKUP });
  await rider.carry(carried, 'picked_up');
  const waiting = await town.admin.createOrder({
    sellerName: MARKUP,
    customerPhone: unusedNumber(),
    dropLat: 24.99,
    pickupLng: 88.12,
  });
  const rows = page.getByRole('list', { name: 'Orders' }).getByRole('listitem');
  await expect(rows).toContainText([MARKUP, 'Picked up']);
  await expect(page.getByText('1 on an order')).toBeVisible();
  await expectReadable(page);

  await page.getByRole('img', { name: `${waiting.code} from` }).hover();
  await expect(page.getByRole('tooltip')).toHaveText(`${waiting.code} from ${MARKUP}`);
  await expect(page.locator('main img')).toHaveCount(0);

  await press(page, 'On the road');
  await expect(rows).toHaveText([new RegExp(carried.code)]);
  await page.getByRole('searchbox').fill(waiting.customerPhone.replace('+91', '0'));
  await expect(rows).toHaveText([new RegExp(waiting.code)]);

  await page.setViewportSize({ width: 360, height: 740 });
  await expectReadable(page);
  await rows.getByRole('link').click();
  await expect(card(page, 'Offers')).toContainText('No offers made');
  await expectReadable(page);
  await page.getByRole('button', { name: /^Menu/ }).click();
  await page.getByRole('link', { name: 'Needs attention' }).click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test.describe('with a Mapbox token', () => {
  test.use({ ownServer: { env: { MAPBOX_TOKEN: 'pk.test' } } });

  test('tiles load with no referrer, and the board catches up after the server restarts', async ({
    page,
    town,
    server,
  }) => {
    const tiles: { url: string; referer?: string }[] = [];
    await page.context().route(
      (url) => url.hostname !== '127.0.0.1',
      async (route) => {
        tiles.push({ url: route.request().url(), referer: route.request().headers().referer });
        await route.fulfill({ status: 404 });
      },
    );
    await openConsole(page);
    await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
    await expect(page.getByText('Mokdumpur')).toBeVisible();
    await expect.poll(() => tiles.length).toBeGreaterThan(0);
    expect(
      tiles.filter(({ url, referer }) => referer || !/^https:\/\/api\.mapbox\.com\/.*=pk\.test$/.test(url)),
    ).toEqual([]);

    await server.stop();
    await expect(page.getByText('Reconnecting')).toBeVisible();
    await expect(page.getByText('Shown as it was at')).toBeVisible();
    await server.start();
    const order = await town.admin.createOrder();
    await expect(page.getByRole('list', { name: 'Orders' })).toContainText(order.code);
    await expect(page.getByRole('banner')).toContainText('Live');
  });
});
