import { router, usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';

/** Carries out the requests of `runtime.navigation.openScreen`. */
export function useNavigationRequests() {
  const { navigation } = useRuntime();
  const request = useSyncExternalStore(navigation.subscribe, navigation.getRequest);
  const pathname = usePathname();

  useEffect(() => {
    if (!request) return;
    navigation.clearRequest();
    const { href, isNewOrganisation } = request;
    // Ride mode already talks to the other party, and a rider cannot find their way back to it.
    const isShown = pathname === href || (pathname === '/ride' && href?.startsWith('/direct-sessions/'));
    // The open screens show the previous organisation's channels and members.
    if (isNewOrganisation) router.dismissTo('/');
    if (href && (isNewOrganisation || !isShown)) router.navigate(href);
  }, [navigation, request, pathname]);
}
