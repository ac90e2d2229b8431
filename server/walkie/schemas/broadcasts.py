from datetime import datetime
from typing import Literal

from walkie.schemas.base import Schema


class BroadcastReportEvent(Schema):
    type: Literal["broadcast.report"] = "broadcast.report"
    broadcast_id: str
    duration_ms: int
    recipient_count: int
    delivered_count: int
    missed_user_ids: list[str]


class BroadcastSummary(Schema):
    id: str
    sender_id: str | None
    started_at: datetime
    duration_ms: int


class MissedBroadcastsEvent(Schema):
    type: Literal["broadcast.missed"] = "broadcast.missed"
    broadcasts: list[BroadcastSummary]
