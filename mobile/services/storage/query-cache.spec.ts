import { expect, it } from 'vitest';
import { AndroidStorage } from '../../../simulation/android-storage';
import { createTimers } from '../time/timers';
import { openQueryCache } from './query-cache';
import { createShelf } from './shelf';

it('saves what fits, the first page of a list, and nothing marked private', async () => {
  const storage = new AndroidStorage();
  let now = 0;
  const timers = createTimers({ wall: () => now, steady: () => now, after: () => () => undefined });
  const shelf = createShelf(storage, 'partner');
  const { client } = await openQueryCache(shelf, timers);

  for (let week = 1; week <= 50; week++)
    client.setQueryData(['week', week], 'ক'.repeat(50_000), { updatedAt: week });
  client.setQueryData(['list'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });
  await client.fetchQuery({ queryKey: ['token'], queryFn: () => 'secret', meta: { persist: false } });
  now += 1000;
  timers.catchUp();
  await shelf.close();

  const reopened = (await openQueryCache(createShelf(storage, 'partner'), timers)).client;
  expect(reopened.getQueriesData({ queryKey: ['week'] }).map(([[, week]]) => week)).toEqual([
    50, 49, 48, 47, 46,
  ]);
  expect(reopened.getQueryData(['list'])).toEqual({ pages: ['first'], pageParams: [null] });
  expect([...storage.items.values()].join()).not.toContain('secret');
});
