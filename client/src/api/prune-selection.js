import { getSelectedChannelId, selectChannel, selectOrganisation } from '~/redux/settings-slice';
import { showToast } from '~/redux/toasts-slice';

/** Deselects an organisation or a channel as soon as the server's list no longer contains it. */
export function pruneSelection({ queryClient, store, i18n }) {
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.error?.code === 'not_a_member')
      queryClient.invalidateQueries({ queryKey: ['organisations'] });
    if (action?.type !== 'success' || action.manual || !Array.isArray(action.data)) return;
    const [resource, orgId] = query.queryKey;
    const { selectedOrgId } = store.getState().settings;
    const isMissing = (selectedId) => selectedId !== null && !action.data.some(({ id }) => id === selectedId);

    if (resource === 'organisations' && isMissing(selectedOrgId)) {
      store.dispatch(selectOrganisation(null));
      store.dispatch(showToast({ message: i18n.t('organisations.membershipEnded') }));
    }
    if (
      resource === 'channels' &&
      orgId === selectedOrgId &&
      isMissing(getSelectedChannelId(store.getState()))
    ) {
      store.dispatch(selectChannel({ orgId, channelId: null }));
    }
  });
}
