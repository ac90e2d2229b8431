from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base, create_enum_type, generate_id


class DirectSessionKind(StrEnum):
    DIRECT = "direct"
    ADMIN_CALL = "adminCall"


class DirectSessionState(StrEnum):
    RINGING = "ringing"
    ACTIVE = "active"
    DECLINED = "declined"
    MISSED = "missed"
    ENDED = "ended"


class DirectSession(Base):
    """A one-to-one talk. `user_a` is the caller and `user_b` the callee."""

    __tablename__ = "direct_sessions"
    __table_args__ = (
        CheckConstraint("user_a <> user_b", name="parties_differ"),
        CheckConstraint(
            "(state IN ('ringing', 'active')) = (ended_at IS NULL)", name="closed_session_has_end"
        ),
        Index(None, "user_a", "created_at"),
        Index(None, "user_b", "created_at"),
        Index("ix_direct_sessions_open", "org_id", postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: generate_id("ds"))
    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), index=True)
    user_a: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    user_b: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[DirectSessionKind] = mapped_column(
        create_enum_type(DirectSessionKind, "direct_session_kind")
    )
    state: Mapped[DirectSessionState] = mapped_column(
        create_enum_type(DirectSessionState, "direct_session_state")
    )
    created_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    is_seen_by_callee: Mapped[bool] = mapped_column(default=False)

    @property
    def party_ids(self) -> tuple[str, str]:
        return (self.user_a, self.user_b)
