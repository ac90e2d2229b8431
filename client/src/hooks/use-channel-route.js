import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useChannels } from '~/api/channels';
import { useOrganisation } from '~/api/organisations';
import { getSelectedChannelId, selectChannel } from '~/redux/settings-slice';

/**
 * Keeps the route's `channelId` and the selected channel equal: opening a channel selects it, and a
 * selection made elsewhere changes the route. Returns the channels query and the route's channel.
 */
export function useChannelRoute() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { channelId } = useLocalSearchParams();
  const { id: orgId } = useOrganisation();
  const query = useChannels(orgId);
  const channel = query.data?.find(({ id }) => id === channelId);
  const isAvailable = Boolean(channel);
  const selectedId = useSelector(getSelectedChannelId);
  const previousSelectedIdRef = useRef(selectedId);

  useEffect(() => {
    if (isAvailable) dispatch(selectChannel({ orgId, channelId }));
  }, [channelId, dispatch, isAvailable, orgId]);

  useEffect(() => {
    const hasSelectionChanged = selectedId !== previousSelectedIdRef.current;
    previousSelectedIdRef.current = selectedId;
    // When the route's channel is gone, the screen says so instead of silently showing another one.
    if (hasSelectionChanged && selectedId && isAvailable) navigation.setParams({ channelId: selectedId });
  }, [isAvailable, navigation, selectedId]);

  return { query, channel };
}
