from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base
from walkie.models.organisation import ROLE_TYPE, Role


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        CheckConstraint("char_length(code) = 8", name="code_length"),
        CheckConstraint("uses_left BETWEEN 0 AND 100", name="uses_left_range"),
        CheckConstraint("role <> 'owner'", name="role_is_not_owner"),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[str] = mapped_column(ForeignKey("organisations.id", ondelete="CASCADE"), index=True)
    role: Mapped[Role] = mapped_column(ROLE_TYPE)
    uses_left: Mapped[int]
    email: Mapped[str | None]
    created_by: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
