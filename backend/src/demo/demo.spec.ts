import { SECOND } from '@partner/domain/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { Rider } from '../../test/actors.ts';
import { startService } from '../../test/start-service.ts';
import { startDemo } from './start-demo.ts';

async function start(config) {
  const service = await startService({ config });
  onTestFinished(() => service.close());
  return service;
}

test('the newcomer gets first choice, and a sample rider delivers what they turn down', async () => {
  const service = await start({ samples: true });
  await startDemo(service.app, service.url);
  const tick = async () => {
    await service.run('sample-town');
    await service.pass(2 * SECOND);
  };
  const newcomer = await new Rider(service.url).signIn('98320 00001');
  await newcomer.goOnline((await newcomer.get('/demo/guide')).start);
  for (let ticks = 0; ticks < 8; ticks++) await tick();

  const { offer } = await newcomer.state();
  const order = () => service.admin.order({ id: offer.orderId });
  expect((await order()).status).toBe('offered');
  await newcomer.post(`/offers/${offer.id}/reject`);
  await newcomer.setOnline(false);
  const until = async (status) => {
    for (let ticks = 0; ticks < 60 && (await order()).status !== status; ticks++) await tick();
  };
  await until('accepted');
  // Staff move both stops close to the rider, which saves the test a long ride.
  const { lat, lng } = (await order()).partner.position;
  const stops = { pickupLat: lat + 0.001, pickupLng: lng, dropLat: lat, dropLng: lng };
  await service.admin.ok('PATCH', `/ops/orders/${offer.orderId}`, stops);
  await until('delivered');
  expect(await order()).toMatchObject({
    status: 'delivered',
    partnerName: expect.stringContaining('Sample Rider'),
  });
});

test('the real service has no demo route', async () => {
  const service = await start({ mode: 'serve' });
  expect((await (await service.partner()).send('GET', '/demo/guide')).status).toBe(404);
});
