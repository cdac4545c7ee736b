import type { SupportMessage } from '@partner/domain/contract/support';
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { describe, expect, it, vi } from 'vitest';
import type { QueuedMessage } from '@/services/state';
import { chatLines, HISTORY_KEY, takeMessage, type History } from './thread';

const message = (number: number, clientId: string | null = null) =>
  ({ id: `m${number}`, number, clientId }) as SupportMessage;

/** An open chat over a server whose answers can be held back. */
function openChat(stored: SupportMessage[], held?: Promise<unknown>) {
  const client = new QueryClient();
  const read = vi.fn(async () => {
    const items = [...stored].reverse();
    await held;
    return { items, nextCursor: null };
  });
  new InfiniteQueryObserver(client, {
    queryKey: HISTORY_KEY,
    queryFn: read,
    initialPageParam: null,
    getNextPageParam: () => null,
  }).subscribe(() => {});
  const shown = () => chatLines(client.getQueryData<History>(HISTORY_KEY), []).map(({ key }) => key);
  return { client, read, shown };
}

describe('a message that arrives in an open chat', () => {
  it('is added once, with no further download, when both its event and its answer come', async () => {
    const { client, read, shown } = openChat([message(1)]);
    await vi.waitUntil(() => shown().length);
    await takeMessage(client, message(2));
    await takeMessage(client, message(2));
    expect(shown()).toEqual(['m1', 'm2']);
    expect(read).toHaveBeenCalledTimes(1);
  });

  it('brings the one before it, whose event was lost', async () => {
    const stored = [message(1)];
    const { client, shown } = openChat(stored);
    await vi.waitUntil(() => shown().length);
    stored.push(message(2), message(3));
    await takeMessage(client, message(3));
    expect(shown()).toEqual(['m1', 'm2', 'm3']);
  });

  it('is not wiped by a read that began before it', async () => {
    const stored: SupportMessage[] = [];
    let answer = () => {};
    const { client, shown } = openChat(stored, new Promise<void>((resolve) => (answer = resolve)));
    stored.push(message(1));
    const taken = takeMessage(client, message(1));
    answer();
    await taken;
    expect(shown()).toEqual(['m1']);
  });
});

it('shows queued messages last, but not one that the server already has', () => {
  const history = {
    pages: [
      { items: [message(3, 'lost-reply'), message(2)], nextCursor: 'more' },
      { items: [message(1)], nextCursor: null },
    ],
    pageParams: [null, 'more'],
  };
  const queue = [{ id: 'lost-reply' }, { id: 'unsent' }] as QueuedMessage[];
  expect(chatLines(history, queue).map(({ key }) => key)).toEqual(['m1', 'm2', 'm3', 'unsent']);
});
