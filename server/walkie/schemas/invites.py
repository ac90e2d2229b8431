from datetime import datetime

from pydantic import Field

from walkie import limits
from walkie.models import Role
from walkie.schemas.base import Identifier, Schema
from walkie.schemas.text import OptionalEmailAddress, TypedCode


class InviteCreate(Schema):
    org_id: Identifier
    role: Role = Role.MEMBER
    uses_left: int = Field(default=1, ge=1, le=limits.INVITE_MAX_USES)
    email: OptionalEmailAddress = None


class InviteRedemption(Schema):
    code: TypedCode


class InviteResponse(Schema):
    code: str
    url: str
    org_id: str
    role: Role
    uses_left: int
    email: str | None
    created_by: str | None
    created_at: datetime
    expires_at: datetime


class InvitePreview(Schema):
    org_id: str
    organisation_name: str
    role: Role
    is_member: bool
