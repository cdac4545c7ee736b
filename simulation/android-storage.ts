import type { KeyValueStorage } from '../mobile/services/device.ts';

const CAPACITY = 6 * 1024 * 1024;
const LARGEST_READABLE = 2 * 1024 * 1024;

/** AsyncStorage with Android's limits: 6 MB in all, and a value over 2 MB is written but cannot be read. */
export class AndroidStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  bytes = 0;
  failing: 'reads' | 'writes' | null = null;
  onWrite: (key: string, value: string) => void = () => undefined;

  async getItem(key: string) {
    const value = this.items.get(key) ?? null;
    if (this.failing === 'reads' || this.sizeOf(key) > LARGEST_READABLE)
      throw new Error('Row too big or unreadable');
    return value;
  }

  async setItem(key: string, value: string) {
    const bytes = this.bytes - this.sizeOf(key) + Buffer.byteLength(value);
    if (this.failing === 'writes' || bytes > CAPACITY) throw new Error('Database or disk is full');
    this.bytes = bytes;
    this.items.set(key, value);
    this.onWrite(key, value);
  }

  async removeItem(key: string) {
    this.bytes -= this.sizeOf(key);
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  private sizeOf(key: string) {
    return Buffer.byteLength(this.items.get(key) ?? '');
  }
}
