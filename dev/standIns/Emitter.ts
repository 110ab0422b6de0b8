import type { Unsubscribe } from '@/adapters/types';

export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(value: Value): void {
    this.listeners.forEach((listener) => listener(value));
  }
}
