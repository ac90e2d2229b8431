import { router, usePathname } from 'expo-router';
import { useDispatch } from 'react-redux';

import { useOrganisation } from '~/api/organisations';
import { useIsWide } from '~/hooks/use-is-wide';
import { selectChannel } from '~/redux/settings-slice';

/** Returns a function that selects a channel and shows its talk pane. `replace` closes the current screen. */
export function useOpenChannel() {
  const dispatch = useDispatch();
  const { id: orgId } = useOrganisation();
  const isWide = useIsWide();
  const pathname = usePathname();

  return (channelId, { replace = false } = {}) => {
    dispatch(selectChannel({ orgId, channelId }));
    // In a wide window the talk pane is already beside the list, and follows the selection.
    if (isWide && (pathname === '/' || pathname.startsWith('/channels/'))) return;
    if (isWide && replace) router.dismissTo('/');
    else if (isWide) router.navigate('/');
    else if (replace) router.replace(`/channels/${channelId}`);
    else router.navigate(`/channels/${channelId}`);
  };
}
