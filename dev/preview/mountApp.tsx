import { CommonActions } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { signIn } from '@/services/authService';
import { queryClient } from '@/services/queryClient';
import { endSession } from '@/services/session';
import { startServices } from '@/services/startServices';
import { getTokens } from '@/services/tokenStorage';
import { createPreviewAdapters, type PreviewAdapters } from './createPreviewAdapters';
import { getDeviceSetting, setDeviceSetting } from './deviceSettings';
import { PREVIEW_READY_MESSAGE, type PreviewControls } from './previewControls';
import './phone.css';

const API_BASE_URL = '/api';

function createControls(adapters: PreviewAdapters): PreviewControls {
  return {
    backgroundFetch: adapters.backgroundFetch,
    notifications: adapters.notifications,
    async signIn(identifier, password) {
      if (getTokens()) await endSession('requested');
      await signIn({ identifier, password });
    },
    setOffline(isOffline) {
      setDeviceSetting('isOffline', isOffline);
      updateConnectivity(adapters);
    },
    openUrl: (url) => adapters.linking.urls.emit(url),
    openScreen(name, params) {
      if (!navigationRef.isReady() || !navigationRef.getRootState()?.routeNames.includes(name)) return false;
      navigationRef.dispatch(CommonActions.navigate(name, params));
      return true;
    },
    refreshData: () => queryClient.invalidateQueries(),
  };
}

function updateConnectivity({ connectivity }: PreviewAdapters): void {
  connectivity.setOnline(navigator.onLine && !getDeviceSetting('isOffline'));
}

/**
 * Query parameters: `systemBars`, `askForAlerts`, `link` (a deep link that launches the app) and `fontScale` (the value
 * that layouts read until the window is resized; it does not enlarge the text).
 */
export async function mountApp(container: HTMLElement): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  document.body.classList.toggle('has-system-bars', parameters.has('systemBars'));
  Dimensions.get('window').fontScale = Number(parameters.get('fontScale') ?? 1);

  const adapters = createPreviewAdapters(parameters);
  updateConnectivity(adapters);
  window.ononline = window.onoffline = () => updateConnectivity(adapters);

  // The controls need the services, so the preview waits for them instead of leaving it to <App>.
  await startServices({ adapters, apiBaseUrl: API_BASE_URL });
  createRoot(container).render(<App adapters={adapters} apiBaseUrl={API_BASE_URL} />);
  window.previewControls = createControls(adapters);
  window.parent.postMessage(PREVIEW_READY_MESSAGE);
}
