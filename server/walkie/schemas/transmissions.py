from datetime import datetime

from pydantic import Field

from walkie.models import TransmissionKind
from walkie.schemas.base import Schema


class TransmissionResponse(Schema):
    id: str
    channel_id: str | None
    direct_id: str | None
    speaker_id: str | None = Field(description="Null once the speaker's account is deleted.")
    started_at: datetime
    duration_ms: int
    kind: TransmissionKind
