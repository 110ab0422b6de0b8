/** Secrets, encrypted by the device and excluded from backups. */
export interface KeychainAdapter {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}
