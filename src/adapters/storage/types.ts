/** Unencrypted key-value storage, in the shape that zustand's and TanStack Query's persisters take. */
export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
