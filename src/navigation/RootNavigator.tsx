import type { ReactElement } from 'react';
import { useSessionStore } from '@/stores/useSessionStore';
import { accountScreens, authScreens } from './groups/account';
import { billingScreens } from './groups/billing';
import { browseScreens } from './groups/browse';
import { dispatchesScreens } from './groups/dispatches';
import { fleetScreens } from './groups/fleet';
import { requestsScreens } from './groups/requests';
import { MainTabs } from './MainTabs';
import { Stack } from './stack';
import { useDeepLinks } from './useDeepLinks';

export function RootNavigator(): ReactElement {
  const userId = useSessionStore((state) => state.account?.id);
  useDeepLinks();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* A changed key discards the previous user's screens. */}
      <Stack.Group navigationKey={userId ?? 'signedOut'}>
        {userId ? (
          <>
            <Stack.Screen name="Main" component={MainTabs} />
            {accountScreens}
            {billingScreens}
            {browseScreens}
            {dispatchesScreens}
            {fleetScreens}
            {requestsScreens}
          </>
        ) : (
          authScreens
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
