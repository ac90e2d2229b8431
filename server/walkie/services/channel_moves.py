"""Move to channel. The member's app performs the move, so it stays pending until the app acknowledges it."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.errors import ChannelNotFoundError, DomainError
from walkie.models import Channel, Membership, PendingMove
from walkie.schemas.channel_moves import ChannelMovedEvent
from walkie.services import channel_access, memberships, plans
from walkie.services.events import ClientEvent, queue_event


class ChannelAccessRequiredError(DomainError):
    status_code = 409
    code = "channel_access_required"


async def move_member(
    session: AsyncSession, *, membership: Membership, user_id: str, channel_id: str, now: datetime
) -> None:
    """Replace the pending move of `user_id`. The caller holds the organisation's lock."""
    plans.require_dispatcher(membership)
    target = await memberships.get_target_membership(session, org_id=membership.org_id, user_id=user_id)
    channel = await session.get(Channel, channel_id)
    if channel is None or channel.org_id != membership.org_id:
        raise ChannelNotFoundError(f"organisation {membership.org_id} has no channel {channel_id}")
    if not await _can_access_channel(session, membership=target, channel_id=channel_id):
        raise ChannelAccessRequiredError(f"user {user_id} has no access to private channel {channel_id}")
    await delete_pending_move(session, membership=target)
    move = PendingMove(
        user_id=user_id,
        org_id=membership.org_id,
        channel_id=channel_id,
        moved_by=membership.user_id,
        created_at=now,
    )
    session.add(move)
    queue_event(
        session, ClientEvent(_build_event(move).model_dump(mode="json"), membership.org_id, (user_id,))
    )


async def load_pending_events(session: AsyncSession, membership: Membership) -> list[ChannelMovedEvent]:
    move = await session.get(PendingMove, {"user_id": membership.user_id, "org_id": membership.org_id})
    if move is None or not await _can_access_channel(
        session, membership=membership, channel_id=move.channel_id
    ):
        return []
    return [_build_event(move)]


async def acknowledge_move(session: AsyncSession, *, membership: Membership, channel_id: str) -> None:
    """Delete the pending move to `channel_id`. A newer move to another channel stays pending."""
    await session.execute(
        delete(PendingMove).filter_by(
            user_id=membership.user_id, org_id=membership.org_id, channel_id=channel_id
        )
    )


async def delete_pending_move(session: AsyncSession, *, membership: Membership) -> None:
    await session.execute(delete(PendingMove).filter_by(user_id=membership.user_id, org_id=membership.org_id))


async def _can_access_channel(session: AsyncSession, *, membership: Membership, channel_id: str) -> bool:
    channels = await channel_access.list_accessible_channels(session, membership=membership)
    return any(channel.id == channel_id for channel in channels)


def _build_event(move: PendingMove) -> ChannelMovedEvent:
    return ChannelMovedEvent(channel_key=move.channel_id, moved_by=move.moved_by)
