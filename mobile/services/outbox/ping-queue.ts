import { MAX_PINGS_PER_BATCH } from '@partner/domain/rules/pings';
import type { Shelf, Stored } from '../storage/shelf';
import type { Stamp } from '../time/server-clock';

const MAX_QUEUED = 10_000;
const CHUNK_NAME = /^pings\/(\d+)$/;

export interface QueuedPing extends Stamp {
  id: string;
  lat: number;
  lng: number;
  accuracyM: number;
  speed?: number;
  mocked?: true;
  orderId?: string;
}

const EMPTY: QueuedPing[] = [];

export type PingQueue = Awaited<ReturnType<typeof openPingQueue>>;

/** Kept in chunks, because Android cannot read back a large value and an append should write little. */
export async function openPingQueue(shelf: Shelf) {
  const chunkAt = (index: number) => shelf.value(`pings/${index}`, EMPTY);
  const indexes = (await shelf.names()).flatMap((name) => CHUNK_NAME.exec(name)?.[1] ?? []).map(Number);
  let chunks = indexes.sort((a, b) => a - b).map(chunkAt);
  await Promise.all(chunks.map((chunk) => chunk.load()));
  let nextIndex = (indexes.at(-1) ?? 0) + 1;

  const size = () => chunks.reduce((sum, chunk) => sum + chunk.get().length, 0);

  function removeFrom(chunk: Stored<QueuedPing[]>, goes: (ping: QueuedPing) => boolean) {
    const kept = chunk.get().filter((ping) => !goes(ping));
    if (kept.length < chunk.get().length) chunk.set(kept.length > 0 ? kept : EMPTY);
    if (kept.length === 0) chunks = chunks.filter((other) => other !== chunk);
  }

  /** A ping on an order can decide pay, so idle ones go first. */
  function makeRoom() {
    const isIdle = (ping: QueuedPing) => !ping.orderId;
    const chunk = chunks.find((each) => each.get().some(isIdle)) ?? chunks[0];
    const oldest = chunk?.get().find(isIdle) ?? chunk?.get()[0];
    if (chunk) removeFrom(chunk, (ping) => ping === oldest);
  }

  return {
    size,

    append(ping: QueuedPing): Promise<void> {
      let last = chunks.at(-1);
      if (!last || last.get().length >= MAX_PINGS_PER_BATCH) chunks.push((last = chunkAt(nextIndex++)));
      last.set([...last.get(), ping]);
      if (size() > MAX_QUEUED) makeRoom();
      return last.saved();
    },

    oldest(): QueuedPing[] {
      const batch: QueuedPing[] = [];
      for (const chunk of chunks) {
        if (batch.push(...chunk.get()) >= MAX_PINGS_PER_BATCH) break;
      }
      return batch.slice(0, MAX_PINGS_PER_BATCH);
    },

    /** By id, since more may have been appended while these were on their way. */
    remove(acknowledged: QueuedPing[]) {
      const ids = new Set(acknowledged.map(({ id }) => id));
      for (const chunk of chunks) removeFrom(chunk, ({ id }) => ids.has(id));
    },
  };
}
