import heapq
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from walkie import limits
from walkie.models import Channel, Transmission, TransmissionKind, User


async def record_transmission(
    session: AsyncSession,
    *,
    transmission_id: str | None = None,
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
        id=transmission_id,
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


async def list_channel_transmissions(session: AsyncSession, *, channel: Channel) -> Sequence[Transmission]:
    """Return the latest transmissions heard on `channel`, broadcasts included, newest first."""
    # Two queries, because each can stop early in its own index.
    own_transmissions = await _list_latest(session, Transmission.channel_id == channel.id)
    broadcasts = await _list_latest(
        session,
        Transmission.org_id == channel.org_id,
        Transmission.kind == TransmissionKind.BROADCAST,
        Transmission.started_at >= channel.created_at,
    )
    return heapq.nlargest(
        limits.TRANSMISSION_LOG_LENGTH, [*own_transmissions, *broadcasts], key=lambda row: row.started_at
    )


async def list_direct_transmissions(session: AsyncSession, *, direct_id: str) -> Sequence[Transmission]:
    """Return the session's latest transmissions, newest first."""
    return await _list_latest(session, Transmission.direct_id == direct_id)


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


async def _list_latest(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Transmission]:
    query = select(Transmission).where(*conditions).order_by(Transmission.started_at.desc())
    return (await session.scalars(query.limit(limits.TRANSMISSION_LOG_LENGTH))).all()
