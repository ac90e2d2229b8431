"""Premium gating."""

from walkie.errors import PremiumRequiredError
from walkie.models import Organisation, Plan


def is_premium(organisation: Organisation) -> bool:
    return organisation.plan is Plan.PREMIUM


def require_premium(organisation: Organisation) -> None:
    if not is_premium(organisation):
        raise PremiumRequiredError(f"plan must be premium, got {organisation.plan}")
