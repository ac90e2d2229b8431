import { useOrganisation } from '~/api/organisations';
import { DismissTo } from '~/components/navigation/dismiss-to';
import { PageStack } from '~/components/navigation/page-stack';
import { isSupervisor } from '~/utils/permissions';

/** Requires the supervisor role, and closes its screens when that is revoked. */
export default function SupervisorLayout() {
  return isSupervisor(useOrganisation()) ? <PageStack /> : <DismissTo href="/" />;
}
