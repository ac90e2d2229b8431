from datetime import datetime
from typing import Literal

from walkie.models import DirectSessionKind, DirectSessionState
from walkie.schemas.base import Identifier, Schema


class DirectSessionCreate(Schema):
    user_id: Identifier
    kind: DirectSessionKind = DirectSessionKind.DIRECT


class DirectSessionResponse(Schema):
    """`userA` is the caller and `userB` the callee."""

    id: str
    org_id: str
    user_a: str
    user_b: str
    kind: DirectSessionKind
    state: DirectSessionState
    created_at: datetime
    accepted_at: datetime | None
    ended_at: datetime | None


class DirectSessionList(Schema):
    items: list[DirectSessionResponse]
    unseen_missed_count: int


class DirectStateEvent(Schema):
    type: Literal["direct.state"] = "direct.state"
    session: DirectSessionResponse
