import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAdapters } from '@/adapters/registry';
import { queryClient } from '@/services/queryClient';
import { parseDeepLink, type DeepLinkRoute } from './deepLinks';
import { navigationRef } from './navigationRef';

function canOpenRoute({ name }: DeepLinkRoute): boolean {
  return navigationRef.isReady() && navigationRef.getRootState()?.routeNames.includes(name) === true;
}

/** Opens links and pressed alerts. One that needs an account waits until the user has signed in. */
export function useDeepLinks(): void {
  const { linking, notifications } = useAdapters();
  const pendingRouteRef = useRef<DeepLinkRoute>(undefined);

  useEffect(() => {
    function openPendingRoute(): void {
      const route = pendingRouteRef.current;
      if (!route || !canOpenRoute(route)) return;
      pendingRouteRef.current = undefined;
      // A push leaves the current screen intact, even if it is a half-filled form of the same name.
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    }

    function handleUrl(url: string | null): void {
      const route = url ? parseDeepLink(url) : undefined;
      if (!route) return;
      pendingRouteRef.current = route;
      // A link announces a change that the cache may not have yet.
      void queryClient.invalidateQueries();
      openPendingRoute();
    }

    void linking.getInitialUrl().then(handleUrl);
    const unsubscribeFunctions = [
      linking.subscribeToUrls(handleUrl),
      notifications.subscribeToPresses(handleUrl),
      navigationRef.addListener('state', openPendingRoute),
      navigationRef.addListener('ready', openPendingRoute),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [linking, notifications]);
}
