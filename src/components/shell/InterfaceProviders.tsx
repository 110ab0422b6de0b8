import { DefaultTheme, NavigationContainer, type InitialState, type Theme } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider } from '@/components/overlay/FeedbackProvider';
import { colors } from '@/constants/theme';
import { navigationRef } from '@/navigation/navigationRef';
import { refetchStaleQueries } from '@/services/queryClient';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.background, text: colors.text },
};

interface InterfaceProvidersProps {
  children: ReactNode;
  initialState?: InitialState;
}

export function InterfaceProviders({ children, initialState }: InterfaceProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <NavigationContainer
            ref={navigationRef}
            theme={NAVIGATION_THEME}
            initialState={initialState}
            onStateChange={refetchStaleQueries}
          >
            <FeedbackProvider>{children}</FeedbackProvider>
          </NavigationContainer>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
