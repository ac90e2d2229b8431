from datetime import datetime

from pydantic import Field

from walkie.schemas.base import Schema
from walkie.schemas.text import ChannelName
from walkie.schemas.transmissions import TransmissionResponse


class ChannelCreate(Schema):
    name: ChannelName
    is_private: bool = False
    is_dispatch: bool = False


class ChannelUpdate(Schema):
    name: ChannelName | None = None
    is_dispatch: bool | None = None


class ChannelResponse(Schema):
    id: str
    org_id: str
    name: str
    is_private: bool
    is_dispatch: bool
    created_by: str | None
    created_at: datetime
    online_count: int
    holder_id: str | None = Field(description="The user who is talking.")
    last_transmission: TransmissionResponse | None
