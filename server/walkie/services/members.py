"""Functions that change a member take a locked membership (see `memberships.lock_membership`)."""

from collections.abc import Iterable, Set
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.errors import OwnershipTransferRequiredError
from walkie.models import Channel, ChannelAccess, Membership, MembershipStatus, Role
from walkie.schemas.members import MemberResponse
from walkie.services import (
    broadcasts,
    channel_moves,
    direct_sessions,
    locations,
    memberships,
    permissions,
    sos_alerts,
)
from walkie.services.presence import PresenceReader


def describe_member(membership: Membership, online_user_ids: Set[str]) -> MemberResponse:
    return MemberResponse(
        org_id=membership.org_id,
        user_id=membership.user_id,
        display_name=membership.user.display_name,
        callsign=membership.user.callsign,
        photo_url=membership.user.photo_url,
        role=membership.role,
        status=membership.status,
        joined_at=membership.joined_at,
        is_online=membership.user_id in online_user_ids,
    )


def describe_members(items: Iterable[Membership], online_user_ids: Set[str]) -> list[MemberResponse]:
    members = [describe_member(membership, online_user_ids) for membership in items]
    return sorted(members, key=lambda member: ((member.display_name or "").casefold(), member.user_id))


async def list_members(
    session: AsyncSession, presence: PresenceReader, *, org_id: str
) -> list[MemberResponse]:
    items = await memberships.list_active_memberships(session, org_id=org_id)
    return describe_members(items, await presence.get_online_user_ids(org_id))


async def change_role(
    session: AsyncSession, presence: PresenceReader, *, membership: Membership, user_id: str, role: Role
) -> MemberResponse:
    permissions.require_role_management(membership, role)
    target = await memberships.get_target_membership(session, org_id=membership.org_id, user_id=user_id)
    permissions.require_role_management(membership, target.role)
    target.role = role
    memberships.queue_membership_change(session, org_id=target.org_id, user_id=user_id)
    return describe_member(target, await presence.get_online_user_ids(target.org_id))


async def remove_member(
    session: AsyncSession, *, membership: Membership, user_id: str, now: datetime
) -> None:
    """Remove another member, or leave when `user_id` is the caller's."""
    if user_id == membership.user_id:
        await leave_organisation(session, membership=membership, now=now)
        return
    permissions.require_supervisor(membership)
    target = await memberships.get_target_membership(session, org_id=membership.org_id, user_id=user_id)
    permissions.require_role_management(membership, target.role)
    await end_membership(session, membership=target, now=now)
    # The row stays, so that invites from before the removal do not let the user back in.
    target.status = MembershipStatus.REMOVED
    target.removed_at = now


async def leave_organisation(session: AsyncSession, *, membership: Membership, now: datetime) -> None:
    if membership.role is Role.OWNER:
        raise OwnershipTransferRequiredError(
            f"the owner must first transfer or delete organisation {membership.org_id}"
        )
    await end_membership(session, membership=membership, now=now)
    await session.delete(membership)


async def end_membership(session: AsyncSession, *, membership: Membership, now: datetime) -> None:
    """Erase what belongs to the membership. Leaving, removal and account deletion all call this."""
    await session.execute(
        delete(ChannelAccess).where(
            ChannelAccess.user_id == membership.user_id,
            ChannelAccess.channel_id.in_(select(Channel.id).where(Channel.org_id == membership.org_id)),
        )
    )
    await direct_sessions.close_member_sessions(session, membership=membership, now=now)
    await channel_moves.delete_pending_move(session, membership=membership)
    await broadcasts.delete_missed_broadcasts(session, membership=membership)
    await locations.erase_member_fixes(session, org_id=membership.org_id, user_id=membership.user_id)
    await sos_alerts.erase_member_positions(session, membership=membership)
    memberships.queue_membership_change(session, org_id=membership.org_id, user_id=membership.user_id)
