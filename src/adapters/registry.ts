import type { Adapters } from './types';

let registeredAdapters: Adapters | undefined;

/** Called before the first render, and before a background task runs without any UI. */
export function registerAdapters(adapters: Adapters): void {
  registeredAdapters = adapters;
}

/** For services and stores. Call it inside a function: adapters are not yet registered at import time. */
export function getAdapters(): Adapters {
  if (!registeredAdapters) {
    throw new Error('getAdapters() was called before registerAdapters()');
  }
  return registeredAdapters;
}

/** For components and hooks. Adapters never change while the app runs, so no subscription is needed. */
export function useAdapters(): Adapters {
  return getAdapters();
}
