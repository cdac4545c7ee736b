import { DAY, SECOND } from '@partner/domain/rules/time';
import { dehydrate, hydrate, QueryClient, type DehydratedState } from '@tanstack/react-query';
import type { Timers } from '../time/timers';
import type { Shelf } from './shelf';

/** In characters, of up to three bytes each: well under the 2 MB that Android can read back. */
const MAX_SIZE = 300_000;
const SAVE_AFTER_MS = SECOND / 2;

type SavedQuery = DehydratedState['queries'][number];
const NONE: SavedQuery[] = [];

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Without signal a screen should say so at once. The services decide when to read again.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        gcTime: DAY,
      },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: DAY } },
    },
  });

function firstPageOf(data: unknown): unknown {
  const { pages, pageParams } = Object(data) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

function newestThatFit(client: QueryClient): SavedQuery[] {
  const { queries } = dehydrate(client, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
    shouldDehydrateMutation: () => false,
    serializeData: firstPageOf,
  });
  let room = MAX_SIZE;
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query): SavedQuery => {
      const state = { ...query.state, error: null, fetchFailureReason: null };
      return { ...query, state: { ...state, status: 'success', fetchStatus: 'idle', isInvalidated: true } };
    })
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

/** What the screens last loaded, so that they open without signal. */
export async function openQueryCache(shelf: Shelf, timers: Timers) {
  const record = shelf.value('queries', NONE);
  await record.load();
  const client = createQueryClient();
  hydrate(client, { queries: record.get(), mutations: [] });

  const save = timers.alarm(() => record.set(newestThatFit(client)));
  const stopWatching = client.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') save.set(SAVE_AFTER_MS);
  });

  return {
    client,
    readAgain: () => void client.invalidateQueries(),
    forget() {
      stopWatching();
      save.clear();
      client.clear();
      record.set(NONE);
    },
  };
}
