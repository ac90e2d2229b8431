import { getOrganisationsQuery } from '~/api/organisations';
import { selectOrganisation } from '~/redux/settings-slice';
import { showToast } from '~/redux/toasts-slice';
import { createEmitter } from '~/utils/emitter';

/** Lets code outside React open a screen. A request waits until the signed-in layout is mounted. */
export function createNavigation({ store, session, queryClient, api, i18n }) {
  const changes = createEmitter();
  let request = null;

  function setRequest(nextRequest) {
    request = nextRequest;
    changes.emit();
  }

  function switchOrganisation(orgId) {
    const { selectedOrgId, sharingOn } = store.getState().settings;
    const { queryKey } = getOrganisationsQuery(api);
    const name = queryClient.getQueryData(queryKey)?.find(({ id }) => id === orgId)?.name;
    store.dispatch(selectOrganisation(orgId));
    if (!name) {
      // The fresh list either contains the organisation or deselects it.
      queryClient.resetQueries({ queryKey });
    } else if (selectedOrgId) {
      const message = sharingOn
        ? i18n.t('navigation.switchedWithoutSharing', { name })
        : i18n.t('navigation.switched', { name });
      store.dispatch(showToast({ message }));
    }
  }

  /** Selects the organisation `orgId` at once, and opens `href` in it. Without `href` the screen stays. */
  function openScreen({ orgId, href }) {
    const isNewOrganisation = orgId !== store.getState().settings.selectedOrgId;
    if (isNewOrganisation) switchOrganisation(orgId);
    if (href || isNewOrganisation) setRequest({ href, isNewOrganisation });
  }

  session.subscribe(() => setRequest(null));

  return {
    openScreen,
    getRequest: () => request,
    subscribe: changes.subscribe,
    clearRequest: () => setRequest(null),
  };
}
