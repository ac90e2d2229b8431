from datetime import datetime

from walkie.models import MembershipStatus, Role
from walkie.schemas.base import Schema


class MemberUpdate(Schema):
    role: Role


class MemberResponse(Schema):
    org_id: str
    user_id: str
    display_name: str | None
    callsign: str | None
    photo_url: str | None
    role: Role
    status: MembershipStatus
    joined_at: datetime
    is_online: bool
