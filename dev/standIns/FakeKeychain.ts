import type { KeychainAdapter } from '@/adapters/keychain/types';
import type { StorageAdapter } from '@/adapters/storage/types';

const KEY_PREFIX = 'keychain:';

/** Keeps secrets, unencrypted, in the given storage. */
export class FakeKeychain implements KeychainAdapter {
  constructor(private readonly storage: StorageAdapter) {}

  getSecret = (key: string): Promise<string | null> => this.storage.getItem(KEY_PREFIX + key);
  setSecret = (key: string, value: string): Promise<void> => this.storage.setItem(KEY_PREFIX + key, value);
  removeSecret = (key: string): Promise<void> => this.storage.removeItem(KEY_PREFIX + key);
}
