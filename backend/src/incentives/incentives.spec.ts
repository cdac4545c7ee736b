import { DAY, HOUR, MINUTE } from '@partner/domain/rules/time';
import { beforeEach, expect, it } from 'vitest';
import { ride, toNextWeek } from '../../test/money.ts';
import { useService } from '../../test/service.ts';

const service = useService();
beforeEach(() => void toNextWeek(service, 10));

const terms = (changes = {}) => ({
  title: 'Two today',
  rule: 'deliveries_count',
  target: 2,
  bonus: 100_00,
  startsAt: service.clock.now(),
  endsAt: service.clock.after(DAY),
  ...changes,
});
const publish = (changes?) => service.admin.post('/ops/incentives', terms(changes));
const standing = async (partner, { id }) =>
  (await partner.get('/incentives')).items.find((item) => item.id === id);
const bonusesOf = async (partner) =>
  (await partner.get('/earnings')).entries.filter(({ type }) => type === 'incentive');

it('credits a bonus once, however often the last delivery is sent and however many follow', async () => {
  const [rider, idle] = [await service.partner(), await service.partner()];
  const scheme = await publish();
  await ride(service, rider);
  expect(await standing(rider, scheme)).toMatchObject({ progress: 1, achievedAt: null, state: 'active' });

  const order = await ride(service, rider, {}, 'at_drop');
  await Promise.all([
    rider.step(order, 'delivered'),
    rider.step(order, 'delivered'),
    service.admin.send('POST', `/ops/orders/${order.id}/confirm`, { stage: 'delivered', reason: 'Called' }),
  ]);
  await ride(service, rider);
  expect(await bonusesOf(rider)).toMatchObject([{ amount: 100_00, reason: 'Two today' }]);
  expect(await standing(rider, scheme)).toMatchObject({ progress: 2, achievedAt: expect.any(String) });
  expect((await standing(idle, scheme)).progress).toBe(0);
  expect((await service.admin.get('/ops/incentives')).items[0]).toMatchObject({ started: 1, achieved: 1 });
});

it('counts a delivery that staff confirm, and no cancelled order', async () => {
  const rider = await service.partner();
  const scheme = await publish();
  await service.admin.act(await ride(service, rider, {}, 'at_drop'), 'cancel');
  await service.admin.act(await ride(service, rider, {}, 'at_drop'), 'confirm', { stage: 'delivered' });
  expect((await standing(rider, scheme)).progress).toBe(1);
});

it('counts peak hours by the time of the tap, also when the step arrives after the scheme has ended', async () => {
  const rider = await service.partner();
  const windows = [{ from: '12:00', to: '14:00' }];
  const scheme = await publish({
    rule: 'peak_hours',
    target: 1,
    windows,
    endsAt: service.clock.after(4 * HOUR),
  });
  await ride(service, rider);
  expect((await standing(rider, scheme)).progress).toBe(0);

  service.clock.advance(3 * HOUR + 50 * MINUTE);
  const order = await ride(service, rider, {}, 'at_drop');
  service.clock.advance(HOUR);
  await rider.step(order, 'delivered', {
    sentAt: new Date(),
    occurredAt: new Date(Date.now() - 55 * MINUTE),
  });
  expect(await standing(rider, scheme)).toMatchObject({ progress: 1, state: 'ended' });
  expect(await bonusesOf(rider)).toHaveLength(1);
  expect((await rider.get('/incentives?current=true')).items).toEqual([]);
});

it('counts nothing before its start or after staff end it, and one that never started disappears', async () => {
  const rider = await service.partner();
  const [running, coming] = [await publish(), await publish({ startsAt: service.clock.after(HOUR) })];
  await ride(service, rider);
  expect(await standing(rider, coming)).toMatchObject({ progress: 0, state: 'upcoming' });
  for (const { id } of [running, coming]) await service.admin.post(`/ops/incentives/${id}/end`);
  await ride(service, rider);
  expect((await rider.get('/incentives')).items).toMatchObject([
    { id: running.id, progress: 1, state: 'ended' },
  ]);
});

it('refuses terms that cannot be met, with the cause', async () => {
  const causes = async (changes) =>
    (await service.admin.send('POST', '/ops/incentives', terms(changes))).body.causes;
  expect(await causes({ rule: 'peak_hours' })).toEqual({ windows: 'required' });
  expect(await causes({ target: 0, bonus: -5 })).toEqual({ target: 'too_small', bonus: 'too_small' });
  expect(await causes({ startsAt: service.clock.after(-DAY), endsAt: service.clock.after(-HOUR) })).toEqual({
    endsAt: 'ends_before_start',
  });
});
