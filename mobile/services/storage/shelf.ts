import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../device';
import { ignore } from '../ignore';

/** Raise this only together with code that carries the older queues over. */
const FORMAT = 'v1';

/** A value held in memory and mirrored to storage. Screens and the location task share the one copy. */
export interface Stored<T> {
  get(): T;
  /** Takes effect at once, and is written soon after. */
  set(value: T): void;
  /** Resolves when the present value is in storage, and rejects if it cannot be written. */
  saved(): Promise<void>;
  /** Rejects when storage cannot be read, so that a queue is never mistaken for empty and overwritten. */
  load(): Promise<void>;
}

export type Shelf = ReturnType<typeof createShelf>;

/** The stored values of one owner: a partner, or the phone itself. */
export function createShelf(storage: KeyValueStorage, owner: string) {
  const prefix = `${FORMAT}/${owner}/`;
  const lock = new Mutex();
  let closed = false;

  /** Setting a value back to `empty` removes its key. */
  function value<T>(name: string, empty: T): Stored<T> {
    const key = prefix + name;
    let current = empty;
    let written = empty;

    async function write() {
      const next = current;
      if (closed || next === written) return;
      await (next === empty ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(next)));
      written = next;
    }

    const saved = () => lock.runExclusive(write);
    return {
      get: () => current,
      saved,
      set(next) {
        current = next;
        saved().catch(ignore);
      },
      async load() {
        const text = await storage.getItem(key);
        if (text === null) return;
        try {
          current = written = JSON.parse(text) as T;
        } catch {
          await storage.setItem(`${prefix}damaged/${name}`, text);
          await storage.removeItem(key);
        }
      },
    };
  }

  async function names() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    value,
    names,

    /** Finishes the writes already asked for. A late answer can then no longer overwrite a later session's. */
    close: () =>
      lock.runExclusive(() => {
        closed = true;
      }),

    async erase() {
      for (const name of await names()) await storage.removeItem(prefix + name);
    },
  };
}
