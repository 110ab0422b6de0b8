import type { StorageAdapter } from '@/adapters/storage/types';

export class MemoryStorage implements StorageAdapter {
  readonly items = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.items.get(key) ?? null;

  setItem = async (key: string, value: string): Promise<void> => {
    this.items.set(key, value);
  };

  removeItem = async (key: string): Promise<void> => {
    this.items.delete(key);
  };
}
