"""Who may do what. Each function takes an active membership."""

from walkie.errors import ForbiddenError
from walkie.models import Channel, Membership, Plan, Role, SosAlert


def is_supervisor(membership: Membership) -> bool:
    return membership.role in (Role.OWNER, Role.SUPERVISOR)


def can_access_channel(membership: Membership, channel: Channel, *, has_access_row: bool) -> bool:
    return (
        not channel.is_private
        or has_access_row
        or is_supervisor(membership)
        or channel.created_by == membership.user_id
    )


def can_view_alert(membership: Membership, alert: SosAlert, *, has_access_row: bool) -> bool:
    """`has_access_row` refers to the alert's channel."""
    if is_supervisor(membership) or alert.user_id == membership.user_id:
        return True
    return alert.channel is not None and can_access_channel(
        membership, alert.channel, has_access_row=has_access_row
    )


def can_create_channel(membership: Membership) -> bool:
    return is_supervisor(membership) or membership.organisation.plan is Plan.FREE


def can_manage_channel(membership: Membership, channel: Channel) -> bool:
    return is_supervisor(membership) or channel.created_by == membership.user_id


def can_manage_role(membership: Membership, role: Role) -> bool:
    """Return whether the member may grant or revoke `role`, by invite, role change or removal."""
    if role is Role.SUPERVISOR:
        return membership.role is Role.OWNER
    return role is Role.MEMBER and is_supervisor(membership)


def require_supervisor(membership: Membership) -> None:
    if not is_supervisor(membership):
        raise ForbiddenError(f"role must be owner or supervisor, got {membership.role}")


def require_owner(membership: Membership) -> None:
    if membership.role is not Role.OWNER:
        raise ForbiddenError(f"role must be owner, got {membership.role}")


def require_channel_creation(membership: Membership) -> None:
    if not can_create_channel(membership):
        raise ForbiddenError("only a supervisor may create a channel on the premium plan")


def require_channel_management(membership: Membership, channel: Channel) -> None:
    if not can_manage_channel(membership, channel):
        raise ForbiddenError(f"only its creator or a supervisor may manage channel {channel.id}")


def require_role_management(membership: Membership, role: Role) -> None:
    if not can_manage_role(membership, role):
        raise ForbiddenError(f"role {membership.role} may not grant or revoke role {role}")
