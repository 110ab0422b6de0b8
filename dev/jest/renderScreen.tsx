import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { InterfaceProviders } from '@/components/shell/InterfaceProviders';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParams } from '@/navigation/types';
import { queryClient } from '@/services/queryClient';
import type { TestAdapters } from './createTestAdapters';
import { startTestServices, type TestServiceOptions } from './startTestServices';
import './setUpRendering';
import './stubApi';

const TestStack = createNativeStackNavigator();

interface RenderOptions extends TestServiceOptions {
  /** The route's params. */
  params?: object;
  /** Routes that the screen navigates to. They render nothing; assert on `getCurrentRoute()`. */
  destinations?: (keyof RootStackParams)[];
}

interface RenderedScreen {
  adapters: TestAdapters;
  /** The name is `Tested` at first, and `Previous` after going back. */
  getCurrentRoute(): { name: string; params?: object } | undefined;
}

function BlankScreen(): null {
  return null;
}

/** Renders a screen, or any component, inside the app's providers and a stack navigator. */
export async function renderScreen<Props>(
  TestedScreen: ComponentType<Props>,
  { params, destinations = [], ...serviceOptions }: RenderOptions = {},
): Promise<RenderedScreen> {
  const adapters = await startTestServices(serviceOptions);
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <InterfaceProviders initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}>
        <TestStack.Navigator screenOptions={{ headerShown: false }}>
          <TestStack.Screen name="Tested" component={TestedScreen as ComponentType} />
          {['Previous', ...destinations].map((name) => (
            <TestStack.Screen key={name} name={name} component={BlankScreen} />
          ))}
        </TestStack.Navigator>
      </InterfaceProviders>
    </QueryClientProvider>,
  );
  return { adapters, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}
