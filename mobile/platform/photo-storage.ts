import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoStorage } from '@/services/device';

/** Worked out on each use, since iOS moves the app's folder at an update. */
const fileOf = (id: string) => new File(Paths.document, `queued-${id}.jpg`);

export const photoStorage: PhotoStorage = {
  keep: (id, uri) => new File(uri).copy(fileOf(id)),
  open: async (id) => (fileOf(id).exists ? fileOf(id).uri : null),
  discard: async (id) => fileOf(id).delete(),
  async clearCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
