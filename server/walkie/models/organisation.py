from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from walkie.models.base import Base, create_enum_type, generate_id
from walkie.models.user import User


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class Role(StrEnum):
    OWNER = "owner"
    SUPERVISOR = "supervisor"
    MEMBER = "member"


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


ROLE_TYPE = create_enum_type(Role, "member_role")


class Organisation(Base):
    __tablename__ = "organisations"
    __table_args__ = (CheckConstraint("char_length(name) BETWEEN 1 AND 60", name="name_length"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: generate_id("org"))
    name: Mapped[str]
    plan: Mapped[Plan] = mapped_column(create_enum_type(Plan, "plan"), default=Plan.FREE)
    owner_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="RESTRICT"), index=True)
    created_at: Mapped[datetime]


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        Index("uq_memberships_owner", "org_id", unique=True, postgresql_where=text("role = 'owner'")),
        CheckConstraint("role <> 'owner' OR status = 'active'", name="owner_is_active"),
        CheckConstraint("(status = 'removed') = (removed_at IS NOT NULL)", name="removal_has_time"),
    )

    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role] = mapped_column(ROLE_TYPE)
    status: Mapped[MembershipStatus] = mapped_column(
        create_enum_type(MembershipStatus, "membership_status"), default=MembershipStatus.ACTIVE
    )
    joined_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]

    organisation: Mapped[Organisation] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
