from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from walkie.models.base import Base, generate_id


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("char_length(display_name) BETWEEN 2 AND 40", name="display_name_length"),
        CheckConstraint("callsign ~ '^[A-Z0-9]{1,12}$'", name="callsign_format"),
        Index(None, "deletion_requested_at", postgresql_where=text("deletion_requested_at IS NOT NULL")),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: generate_id("u"))
    # Only a verified address is stored, because sign-in links identities by it.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    callsign: Mapped[str | None]
    language: Mapped[str] = mapped_column(default="en")
    photo_version: Mapped[str | None]
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]

    @property
    def photo_url(self) -> str | None:
        return f"/users/{self.id}/photo?version={self.photo_version}" if self.photo_version else None


class Identity(Base):
    __tablename__ = "identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: generate_id("ses"))
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
