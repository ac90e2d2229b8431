from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base


def create_membership_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["org_id", "user_id"], ["memberships.org_id", "memberships.user_id"], ondelete="CASCADE"
    )


class MemberFixColumns:
    org_id: Mapped[str] = mapped_column(primary_key=True, sort_order=-2)
    user_id: Mapped[str] = mapped_column(primary_key=True, index=True, sort_order=-1)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    speed_mps: Mapped[float | None]
    heading_deg: Mapped[float | None]
    battery_level: Mapped[float | None]


class LatestFix(MemberFixColumns, Base):
    """The position of a member's marker."""

    __tablename__ = "latest_fixes"
    __table_args__ = (create_membership_key(),)

    recorded_at: Mapped[datetime]
    sharing_stopped_at: Mapped[datetime | None]
    # An impossible jump that waits for a later fix to confirm it.
    suspect_fix: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class TrailFix(MemberFixColumns, Base):
    """Every usable fix of the last 24 hours. The key makes a repeated upload harmless."""

    __tablename__ = "trail_fixes"
    __table_args__ = (create_membership_key(), Index("ix_trail_fixes_recorded_at", "recorded_at"))

    recorded_at: Mapped[datetime] = mapped_column(primary_key=True)
