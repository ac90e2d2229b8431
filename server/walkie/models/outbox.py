from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base


class OutboxEntry(Base):
    """The columns that `Outbox` needs to deliver a row with retries."""

    __abstract__ = True

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, sort_order=-1)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class OutgoingMail(OutboxEntry):
    __tablename__ = "mail_outbox"

    recipient: Mapped[str] = mapped_column(index=True)
    # Encrypted because it can hold a sign-in code.
    encrypted_message: Mapped[bytes]
