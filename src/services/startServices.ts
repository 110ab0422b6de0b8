import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { registerAdapters, type Adapters } from '@/adapters/registry';
import { restoreLanguage } from '@/stores/useLanguageStore';
import { httpClient } from './httpClient';
import { restoreSession } from './session';
import { getTokens } from './tokenStorage';

export interface ServiceOptions {
  adapters: Adapters;
  apiBaseUrl: string;
}

/** The start-up that needs no UI. `<App>` and Android's headless task both call it, possibly in one process. */
export async function startServices({ adapters, apiBaseUrl }: ServiceOptions): Promise<void> {
  registerAdapters(adapters);
  httpClient.defaults.baseURL = apiBaseUrl;
  onlineManager.setEventListener((setOnline) => adapters.connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  await restoreLanguage();
  if (!getTokens()) await restoreSession();
}
