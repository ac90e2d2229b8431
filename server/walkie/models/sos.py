from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from walkie.models.base import Base, create_enum_type
from walkie.models.channel import Channel
from walkie.models.organisation import Organisation
from walkie.models.user import User


class SosState(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"
    CANCELLED = "cancelled"


class SosAlert(Base):
    """An alert is active while it is open or acknowledged, and closed afterwards."""

    __tablename__ = "sos_alerts"
    __table_args__ = (
        CheckConstraint("char_length(note) <= 140", name="note_length"),
        CheckConstraint("(state IN ('open', 'acknowledged')) = (closed_at IS NULL)", name="closure_has_time"),
        Index(None, "org_id", "received_at"),
        Index("ix_sos_alerts_active", "org_id", postgresql_where=text("closed_at IS NULL")),
    )

    # A UUID from the sender's device, which makes a retry recognisable.
    id: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"))
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    channel_id: Mapped[str | None] = mapped_column(ForeignKey("channels.id", ondelete="SET NULL"), index=True)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    located_at: Mapped[datetime | None]
    note: Mapped[str]
    state: Mapped[SosState] = mapped_column(create_enum_type(SosState, "sos_state"))
    ack_by: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    acknowledged_at: Mapped[datetime | None]
    resolved_by: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    closed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    received_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # Grows with every change, so that a client can order events and responses that overtake each other.
    version: Mapped[int]

    organisation: Mapped[Organisation] = relationship(lazy="joined", innerjoin=True)
    channel: Mapped[Channel | None] = relationship(lazy="joined")
    sender: Mapped[User] = relationship(foreign_keys=user_id, lazy="joined", innerjoin=True)
    acknowledger: Mapped[User | None] = relationship(foreign_keys=ack_by, lazy="joined")
    resolver: Mapped[User | None] = relationship(foreign_keys=resolved_by, lazy="joined")
