"""What a supervisor has sent to a member who has yet to receive it."""

from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base


class PendingMove(Base):
    __tablename__ = "pending_moves"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True)
    channel_id: Mapped[str] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"), index=True)
    moved_by: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]


class MissedBroadcast(Base):
    __tablename__ = "missed_broadcasts"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    transmission_id: Mapped[str] = mapped_column(
        ForeignKey("transmissions.id", ondelete="CASCADE"), primary_key=True, index=True
    )
