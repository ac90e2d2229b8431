from datetime import datetime

from pydantic import Field

from walkie.models import Plan, Role
from walkie.schemas.base import Identifier, Schema
from walkie.schemas.text import OrganisationName


class OrganisationCreate(Schema):
    name: OrganisationName


class OrganisationUpdate(Schema):
    name: OrganisationName | None = None
    plan: Plan | None = None


class OwnershipTransfer(Schema):
    user_id: Identifier


class OrganisationResponse(Schema):
    id: str
    name: str
    plan: Plan
    owner_id: str
    created_at: datetime
    role: Role = Field(description="The caller's role.")
    member_count: int
