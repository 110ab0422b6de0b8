import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { registerHeadlessTask } from './src/adapters/backgroundFetch/phoneBackgroundFetch';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters';
import { App } from './src/App';
import { runBackgroundSync } from './src/services/backgroundSync';
import { startServices } from './src/services/startServices';

// Babel replaces both constants with their values from buildSettings.js.
const apiBaseUrl = API_BASE_URL;
const adapters = createPhoneAdapters({ apiBaseUrl, hasGoogleMapsKey: HAS_GOOGLE_MAPS_KEY });

function PhoneApp() {
  return <App adapters={adapters} apiBaseUrl={apiBaseUrl} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);

registerHeadlessTask(async () => {
  await startServices({ adapters, apiBaseUrl });
  await runBackgroundSync();
});
