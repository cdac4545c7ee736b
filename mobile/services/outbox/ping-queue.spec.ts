import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { AndroidStorage } from '../../../simulation/android-storage';
import { createShelf } from '../storage/shelf';
import { openPingQueue, type PingQueue, type QueuedPing } from './ping-queue';

const ORDER_ID = randomUUID();

const ping = (at: number, orderId?: string): QueuedPing => ({
  id: randomUUID(),
  lat: 25.007761,
  lng: 88.149061,
  accuracyM: 100,
  speed: 10.5,
  mocked: true,
  orderId,
  at: 1_800_000_000_000 + at,
  era: 1000,
});

/** `restart` lets the writes finish, and reads the queue back as a new process would. */
async function phone() {
  const storage = new AndroidStorage();
  let shelf = createShelf(storage, 'partner');
  async function restart() {
    await shelf.close();
    return openPingQueue((shelf = createShelf(storage, 'partner')));
  }
  return { storage, restart, queue: await restart() };
}

function drain(queue: PingQueue): QueuedPing[] {
  const sent: QueuedPing[] = [];
  for (let batch = queue.oldest(); batch.length > 0; batch = queue.oldest()) {
    expect(batch.length).toBeLessThanOrEqual(100);
    sent.push(...batch);
    queue.remove(batch);
  }
  return sent;
}

it("holds 24 hours on an order in a third of Android's storage, and gives them back in order", async () => {
  const { storage, queue, restart } = await phone();
  const day = Array.from({ length: 8640 }, (_, index) => ping(index * 10_000, ORDER_ID));
  for (const each of day) await queue.append(each);
  expect(storage.bytes).toBeLessThan(2 * 1024 * 1024);
  expect(drain(await restart())).toEqual(day);
  await restart();
  expect(storage.items.size).toBe(0);
});

it('drops idle pings first at 10,000, and then the oldest', async () => {
  const { queue, restart } = await phone();
  const pings = Array.from({ length: 10_003 }, (_, index) =>
    ping(index, [500, 9000].includes(index) ? undefined : ORDER_ID),
  );
  await Promise.all(pings.map(queue.append));
  expect(drain(await restart())).toEqual(pings.filter(({ orderId }) => orderId).slice(1));
});

it('loses and doubles nothing, however appends, flushes and restarts interleave', () => {
  const move = fc.oneof(fc.integer({ min: 1, max: 130 }), fc.constantFrom('send', 'acknowledge', 'restart'));
  const property = fc.asyncProperty(fc.array(move, { maxLength: 25 }), async (moves) => {
    const { restart, ...start } = await phone();
    let { queue } = start;
    const appended: QueuedPing[] = [];
    const acknowledged: QueuedPing[] = [];
    let onTheirWay: QueuedPing[] = [];
    for (const each of moves) {
      if (each === 'send') onTheirWay = queue.oldest();
      else if (each === 'restart') [queue, onTheirWay] = [await restart(), []];
      else if (each === 'acknowledge') {
        queue.remove(onTheirWay);
        acknowledged.push(...onTheirWay.splice(0));
      } else {
        const more = Array.from({ length: each }, () => ping(0, ORDER_ID));
        appended.push(...more);
        for (const one of more) void queue.append(one);
      }
    }
    expect([...acknowledged, ...drain(await restart())].map(({ id }) => id)).toEqual(
      appended.map(({ id }) => id),
    );
  });
  return fc.assert(property, { seed: 1, numRuns: 60 });
});

it('sets a damaged chunk aside and keeps the others', async () => {
  const { storage, queue, restart } = await phone();
  await Promise.all(Array.from({ length: 150 }, (_, index) => queue.append(ping(index))));
  await storage.setItem('v1/partner/pings/1', '[{"id":');
  expect((await restart()).size()).toBe(50);
  expect(storage.items.get('v1/partner/damaged/pings/1')).toBe('[{"id":');
});
