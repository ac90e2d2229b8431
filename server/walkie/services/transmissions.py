from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from walkie import limits
from walkie.models import Channel, Transmission, TransmissionKind, User


async def record_transmission(
    session: AsyncSession,
    *,
    org_id: str,
    channel_id: str | None,
    direct_id: str | None = None,
    speaker_id: str,
    started_at: datetime,
    duration_ms: int,
    kind: TransmissionKind = TransmissionKind.NORMAL,
) -> Transmission:
    """Log a transmission, anonymously if the speaker's account was deleted while it ran."""
    transmission = Transmission(
        org_id=org_id,
        channel_id=channel_id,
        direct_id=direct_id,
        speaker_id=await session.scalar(
            select(User.id).where(User.id == speaker_id).with_for_update(read=True, key_share=True)
        ),
        started_at=started_at,
        duration_ms=duration_ms,
        kind=kind,
    )
    session.add(transmission)
    await session.flush()
    return transmission


async def list_channel_transmissions(session: AsyncSession, *, channel_id: str) -> Sequence[Transmission]:
    """Return the channel's latest transmissions, newest first."""
    query = (
        select(Transmission)
        .where(Transmission.channel_id == channel_id)
        .order_by(Transmission.started_at.desc())
        .limit(limits.TRANSMISSION_LOG_LENGTH)
    )
    return (await session.scalars(query)).all()


async def get_last_transmissions(
    session: AsyncSession, *, channel_ids: Sequence[str]
) -> dict[str, Transmission]:
    """Return the newest transmission by channel id, with one index look-up per channel."""
    newest = (
        select(Transmission)
        .where(Transmission.channel_id == Channel.id)
        .order_by(Transmission.started_at.desc())
        .limit(1)
        .lateral()
    )
    transmission = aliased(Transmission, newest)
    rows = await session.execute(
        select(Channel.id, transmission)
        .join_from(Channel, transmission, true())
        .where(Channel.id.in_(channel_ids))
    )
    return {row[0]: row[1] for row in rows}
