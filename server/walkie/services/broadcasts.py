"""Who heard a broadcast, and what the others learn about it."""

from collections.abc import Set
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.models import Membership, MembershipStatus, MissedBroadcast, Transmission, User
from walkie.schemas.broadcasts import BroadcastReportEvent, BroadcastSummary, MissedBroadcastsEvent
from walkie.services import pushes
from walkie.services.events import ClientEvent, queue_event


async def record_delivery(session: AsyncSession, *, broadcast: Transmission, listener_ids: Set[str]) -> None:
    """Remember the members who are not in `listener_ids`, notify them, and report them to the sender."""
    recipient_ids = (
        await session.scalars(
            select(User.id)
            .join(Membership)
            .where(Membership.org_id == broadcast.org_id, Membership.status == MembershipStatus.ACTIVE)
            .where(User.id != broadcast.speaker_id)
            .order_by(User.id)
            # An account deleted before the insert would otherwise fail the whole broadcast's record.
            .with_for_update(of=User, read=True, key_share=True)
        )
    ).all()
    missed_user_ids = [user_id for user_id in recipient_ids if user_id not in listener_ids]
    session.add_all(
        MissedBroadcast(user_id=user_id, transmission_id=broadcast.id) for user_id in missed_user_ids
    )
    if broadcast.speaker_id is not None:
        await pushes.queue_push(
            session,
            pushes.MISSED_BROADCAST,
            org_id=broadcast.org_id,
            sender_id=broadcast.speaker_id,
            subject_id=broadcast.id,
            user_ids=missed_user_ids,
            text_key="missedBroadcast",
            text_values={"seconds": round(broadcast.duration_ms / 1000)},
            now=broadcast.started_at + timedelta(milliseconds=broadcast.duration_ms),
        )
        report = BroadcastReportEvent(
            broadcast_id=broadcast.id,
            duration_ms=broadcast.duration_ms,
            recipient_count=len(recipient_ids),
            delivered_count=len(recipient_ids) - len(missed_user_ids),
            missed_user_ids=missed_user_ids,
        )
        queue_event(
            session, ClientEvent(report.model_dump(mode="json"), broadcast.org_id, (broadcast.speaker_id,))
        )


async def load_pending_events(session: AsyncSession, membership: Membership) -> list[MissedBroadcastsEvent]:
    """Return the latest broadcasts that the member missed, newest first, and mark all of them as reported."""
    missed_ids = await delete_missed_broadcasts(session, membership=membership)
    if not missed_ids:
        return []
    missed_broadcasts = await session.scalars(
        select(Transmission)
        .where(Transmission.id.in_(missed_ids))
        .order_by(Transmission.started_at.desc())
        .limit(limits.TRANSMISSION_LOG_LENGTH)
    )
    summaries = [
        BroadcastSummary(
            id=row.id, sender_id=row.speaker_id, started_at=row.started_at, duration_ms=row.duration_ms
        )
        for row in missed_broadcasts
    ]
    return [MissedBroadcastsEvent(broadcasts=summaries)]


async def delete_missed_broadcasts(session: AsyncSession, *, membership: Membership) -> list[str]:
    """Delete the member's missed-broadcast rows, and return their transmission ids."""
    return list(
        await session.scalars(
            delete(MissedBroadcast)
            .where(
                MissedBroadcast.user_id == membership.user_id,
                MissedBroadcast.transmission_id == Transmission.id,
            )
            .where(Transmission.org_id == membership.org_id)
            .returning(MissedBroadcast.transmission_id)
            .execution_options(synchronize_session=False)
        )
    )
