from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base, create_enum_type, generate_id


class TransmissionKind(StrEnum):
    NORMAL = "normal"
    BROADCAST = "broadcast"
    ADMIN_CALL = "adminCall"


def generate_transmission_id() -> str:
    return generate_id("tx")


class Transmission(Base):
    __tablename__ = "transmissions"
    __table_args__ = (
        CheckConstraint("duration_ms >= 0", name="duration_is_not_negative"),
        Index(None, "channel_id", "started_at"),
        Index(None, "direct_id", "started_at"),
        Index(
            "ix_transmissions_broadcasts", "org_id", "started_at", postgresql_where=text("kind = 'broadcast'")
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_transmission_id)
    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), index=True)
    channel_id: Mapped[str | None] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"))
    direct_id: Mapped[str | None] = mapped_column(ForeignKey("direct_sessions.id", ondelete="SET NULL"))
    # Deleting the speaker's account anonymises the row.
    speaker_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    started_at: Mapped[datetime]
    duration_ms: Mapped[int]
    kind: Mapped[TransmissionKind] = mapped_column(create_enum_type(TransmissionKind, "transmission_kind"))
