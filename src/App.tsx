import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { InterfaceProviders } from '@/components/shell/InterfaceProviders';
import { colors } from '@/constants/theme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { queryClient } from '@/services/queryClient';
import { persistOptions } from '@/services/queryPersistence';
import { startServices, type ServiceOptions } from '@/services/startServices';

export function App({ adapters, apiBaseUrl }: ServiceOptions): ReactElement {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    // An unreadable keychain leaves the user signed out, which the sign-in screen resolves.
    startServices({ adapters, apiBaseUrl })
      .catch((error: unknown) => console.warn('startServices failed', error))
      .finally(() => setIsStarted(true));
  }, [adapters, apiBaseUrl]);

  if (!isStarted) return <View style={styles.launchBackground} />;
  return (
    <ErrorBoundary>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <InterfaceProviders>
          <RootNavigator />
        </InterfaceProviders>
      </PersistQueryClientProvider>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ launchBackground: { flex: 1, backgroundColor: colors.brandDark } });
