import hashlib
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.adapters.push_sender import PushDevice
from walkie.errors import InvalidSessionError
from walkie.models import Device, DevicePlatform, UserSession


async def register_device(
    session: AsyncSession, *, user_session: UserSession, token: str, platform: DevicePlatform, now: datetime
) -> None:
    """Make `token` the session's only token, taking it from any other session or user."""
    # The lock orders this against a sign-out and against the session's other registrations.
    query = select(UserSession.id).where(UserSession.id == user_session.id).with_for_update(key_share=True)
    if await session.scalar(query) is None:
        raise InvalidSessionError("session has been revoked")
    await session.execute(delete(Device).where(Device.session_id == user_session.id))
    values = {
        "platform": platform,
        "user_id": user_session.user_id,
        "session_id": user_session.id,
        "registered_at": now,
    }
    await session.execute(
        insert(Device)
        .values(token_digest=hashlib.sha256(token.encode()).hexdigest(), token=token, **values)
        .on_conflict_do_update(index_elements=[Device.token_digest], set_=values)
    )


async def list_devices(
    session: AsyncSession, *, user_ids: Sequence[str], excluded_session_ids: Sequence[str], now: datetime
) -> list[PushDevice]:
    rows = await session.scalars(
        select(Device)
        .join(UserSession, UserSession.id == Device.session_id)
        .where(Device.user_id.in_(user_ids), UserSession.expires_at > now)
        .where(Device.session_id.not_in(excluded_session_ids))
        .order_by(Device.user_id, Device.registered_at)
    )
    return [PushDevice(user_id=row.user_id, token=row.token, platform=row.platform) for row in rows]
