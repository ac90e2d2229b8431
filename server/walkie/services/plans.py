"""Premium gating."""

from walkie.errors import PremiumRequiredError
from walkie.models import Membership, Organisation, Plan
from walkie.services import permissions


def is_premium(organisation: Organisation) -> bool:
    return organisation.plan is Plan.PREMIUM


def require_premium(organisation: Organisation) -> None:
    if not is_premium(organisation):
        raise PremiumRequiredError(f"plan must be premium, got {organisation.plan}")


def require_dispatcher(membership: Membership) -> None:
    """Require a supervisor on the premium plan, as broadcast, SOS audio, admin calls and moves do."""
    permissions.require_supervisor(membership)
    require_premium(membership.organisation)
