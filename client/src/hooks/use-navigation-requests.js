import { router, usePathname } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useRuntime } from '~/contexts/runtime-context';
import { useIsWide } from '~/hooks/use-is-wide';

/** Carries out the requests of `runtime.navigation.openScreen`. */
export function useNavigationRequests() {
  const { navigation } = useRuntime();
  const request = useSyncExternalStore(navigation.subscribe, navigation.getRequest);
  const pathname = usePathname();
  const isWide = useIsWide();
  // These screens' PTT controls follow an active call, so a rider or a dispatcher need not leave them.
  const hasOwnPttControl = ['/ride', '/dashboard'].includes(pathname) || (isWide && pathname === '/admin');

  useEffect(() => {
    if (!request) return;
    navigation.clearRequest();
    const { href, isNewOrganisation } = request;
    const isShown = pathname === href || (hasOwnPttControl && href?.startsWith('/direct-sessions/'));
    // The open screens show the previous organisation's channels and members.
    if (isNewOrganisation) router.dismissTo('/');
    if (href && (isNewOrganisation || !isShown)) router.navigate(href);
  }, [navigation, request, pathname, hasOwnPttControl]);
}
