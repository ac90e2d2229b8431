"""Which members may see and join which channels."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.errors import ChannelNotFoundError
from walkie.models import Channel, ChannelAccess, Membership
from walkie.services import memberships, permissions


@dataclass(frozen=True)
class MemberChannel:
    """A channel, and the membership through which the caller may access it."""

    channel: Channel
    membership: Membership


async def list_accessible_channels(session: AsyncSession, *, membership: Membership) -> list[Channel]:
    has_access_row = (
        select(ChannelAccess)
        .where(ChannelAccess.channel_id == Channel.id, ChannelAccess.user_id == membership.user_id)
        .exists()
    )
    rows = await session.execute(
        select(Channel, has_access_row)
        .where(Channel.org_id == membership.org_id)
        .order_by(Channel.created_at, Channel.name, Channel.id)
    )
    return [
        channel
        for channel, is_granted in rows
        if permissions.can_access_channel(membership, channel, has_access_row=is_granted)
    ]


async def get_accessible_channel(session: AsyncSession, *, channel_id: str, user_id: str) -> MemberChannel:
    """Return the channel. The error is the same whether it is missing or hidden from the user."""
    channel = await session.get(Channel, channel_id, populate_existing=True)
    if channel is not None:
        membership = await memberships.find_active_membership(session, org_id=channel.org_id, user_id=user_id)
        has_access_row = await session.get(ChannelAccess, (channel_id, user_id)) is not None
        if membership and permissions.can_access_channel(membership, channel, has_access_row=has_access_row):
            return MemberChannel(channel, membership)
    raise ChannelNotFoundError(f"channel {channel_id} does not exist or is not accessible")
