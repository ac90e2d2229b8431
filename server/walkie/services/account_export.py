import base64
from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from walkie import models
from walkie.adapters.file_storage import FileStorage
from walkie.schemas.users import AccountExport, UserResponse
from walkie.services import photos

# A row is exported when one of these columns holds the user's id.
OWNER_COLUMNS: tuple[InstrumentedAttribute[Any], ...] = (
    models.Identity.user_id,
    models.UserSession.user_id,
    models.Organisation.owner_id,
    models.Membership.user_id,
    models.Invite.created_by,
    models.Channel.created_by,
    models.ChannelAccess.user_id,
    models.Transmission.speaker_id,
    models.DirectSession.user_a,
    models.DirectSession.user_b,
    models.PendingMove.user_id,
    models.MissedBroadcast.user_id,
    models.LatestFix.user_id,
    models.TrailFix.user_id,
    models.SosAlert.user_id,
    models.Device.user_id,
    models.OutgoingPush.sender_id,
)
# Credentials, which must not end up in a file that gets shared.
SECRET_COLUMNS = {"invites.code", "devices.token"}


async def export_account(
    session: AsyncSession, storage: FileStorage, *, user: models.User, now: datetime
) -> AccountExport:
    records: dict[str, list[dict[str, Any]]] = {}
    for owner_column in OWNER_COLUMNS:
        table = owner_column.table
        columns = [
            column.label(to_camel(column.name)) for column in table.c if str(column) not in SECRET_COLUMNS
        ]
        rows = await session.execute(select(*columns).where(owner_column == user.id))
        names = tuple(rows.keys())
        # A day of trail is thousands of rows, and `mappings()` converts them several times slower.
        records.setdefault(to_camel(table.name), []).extend(
            dict(zip(names, row, strict=True)) for row in rows.all()
        )
    photo = await photos.find_photo(storage, user_id=user.id)
    return AccountExport.model_construct(
        exported_at=now,
        user=UserResponse.model_validate(user),
        photo_jpeg_base64=base64.b64encode(photo).decode() if photo else None,
        records=records,
    )
