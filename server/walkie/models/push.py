from datetime import datetime
from enum import StrEnum
from typing import Literal

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base, create_enum_type
from walkie.models.outbox import OutboxEntry


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class Device(Base):
    """A push token. It belongs to a session, so that ending the session ends its pushes."""

    __tablename__ = "devices"

    # The key is a digest because a token can be longer than a PostgreSQL index entry.
    token_digest: Mapped[str] = mapped_column(primary_key=True)
    token: Mapped[str]
    platform: Mapped[DevicePlatform] = mapped_column(create_enum_type(DevicePlatform, "device_platform"))
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[str] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"), index=True)
    registered_at: Mapped[datetime]


class OutgoingPush(OutboxEntry):
    __tablename__ = "push_outbox"

    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), index=True)
    # The user that the text names.
    sender_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The id of the alert, call or broadcast.
    subject_id: Mapped[str] = mapped_column(index=True)
    user_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The sessions whose app has presented the subject itself, and whose device needs no push.
    receipt_session_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    is_sos: Mapped[bool]
    title: Mapped[str]
    body: Mapped[str]
    priority: Mapped[Literal["high", "normal"]] = mapped_column(Text)
    data: Mapped[dict[str, str]] = mapped_column(JSONB)
