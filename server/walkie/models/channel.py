from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base, generate_id


class Channel(Base):
    __tablename__ = "channels"
    __table_args__ = (CheckConstraint("char_length(name) BETWEEN 1 AND 30", name="name_length"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: generate_id("ch"))
    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    is_private: Mapped[bool] = mapped_column(default=False)
    is_dispatch: Mapped[bool] = mapped_column(default=False)
    created_by: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]


class ChannelAccess(Base):
    __tablename__ = "channel_access"

    channel_id: Mapped[str] = mapped_column(ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
