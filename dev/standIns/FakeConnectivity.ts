import type { ConnectivityAdapter } from '@/adapters/connectivity/types';
import type { Unsubscribe } from '@/adapters/types';
import { Emitter } from './Emitter';

export class FakeConnectivity implements ConnectivityAdapter {
  isOnline = true;
  private readonly changes = new Emitter<boolean>();

  subscribe = (listener: (isOnline: boolean) => void): Unsubscribe => {
    listener(this.isOnline);
    return this.changes.subscribe(listener);
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.changes.emit(isOnline);
  }
}
