import type { Page } from '@partner/domain/contract/fields';
import type { SupportMessage } from '@partner/domain/contract/support';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { QueuedMessage } from '@/services/state';

/** Pages of messages, newest first. */
export type History = InfiniteData<Page<SupportMessage>>;

export type ChatLine = { key: string } & ({ sent: SupportMessage } | { queued: QueuedMessage });

export const HISTORY_KEY = ['support', 'messages'];
export const STATE_KEY = ['support', 'thread'];

export const newestNumber = (history: History | undefined): number =>
  history?.pages[0]?.items[0]?.number ?? 0;

async function reread(client: QueryClient, queryKey: string[]): Promise<void> {
  // Invalidating alone would join a first read that is under way, which may have begun before the message.
  await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey });
}

/** A message comes by event, as the answer to sending it, or both, in any order. */
export async function takeMessage(client: QueryClient, message: SupportMessage): Promise<void> {
  const history = client.getQueryData<History>(HISTORY_KEY);
  if (history?.pages.some(({ items }) => items.some(({ id }) => id === message.id))) return;
  const [first, ...older] = history?.pages ?? [];
  if (history && first) {
    const items = [message, ...first.items].sort((a, b) => b.number - a.number);
    client.setQueryData<History>(HISTORY_KEY, { ...history, pages: [{ ...first, items }, ...older] });
  }
  const follows = message.number === newestNumber(history) + 1;
  const current = follows && !client.isFetching({ queryKey: HISTORY_KEY });
  await Promise.all([reread(client, STATE_KEY), !current && reread(client, HISTORY_KEY)]);
}

/** Oldest first, then what is still on the phone. A queued message whose reply was lost shows once. */
export function chatLines(history: History | undefined, queue: QueuedMessage[]): ChatLine[] {
  const messages = history?.pages.flatMap(({ items }) => items).reverse() ?? [];
  const arrived = new Set(messages.map(({ clientId }) => clientId));
  return [
    ...messages.map((sent) => ({ key: sent.id, sent })),
    ...queue.filter(({ id }) => !arrived.has(id)).map((queued) => ({ key: queued.id, queued })),
  ];
}
