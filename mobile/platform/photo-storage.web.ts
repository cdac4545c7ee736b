import { del, get, set } from 'idb-keyval';
import type { PhotoStorage } from '@/services/device';

/** In IndexedDB, because a few photos would fill the local storage that the queues need. */
export const photoStorage: PhotoStorage = {
  keep: async (id, uri) => set(id, await (await fetch(uri)).blob()),
  async open(id) {
    const photo = await get<Blob>(id).catch(() => undefined);
    return photo ? URL.createObjectURL(photo) : null;
  },
  discard: (id) => del(id),
  // The service tells browsers not to store its pictures.
  clearCache: async () => undefined,
};
