"""The JSON events of the socket. docs/realtime-protocol.md describes their sequence."""

from enum import IntEnum, StrEnum
from typing import Annotated, Any, Literal

from pydantic import Field, TypeAdapter

from walkie.schemas.base import Identifier, Schema
from walkie.schemas.broadcasts import BroadcastReportEvent, MissedBroadcastsEvent
from walkie.schemas.channel_moves import ChannelMovedEvent
from walkie.schemas.direct_sessions import DirectStateEvent
from walkie.schemas.location import LocationAcknowledgement, LocationEvent, LocationRequest
from walkie.schemas.sos import SosRequest, SosStateEvent
from walkie.schemas.transmissions import TransmissionResponse

BROADCAST_KEY = "broadcast"
BINARY_SUBPROTOCOL = "walkie.v1.binary"


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_SESSION = 4401
    NOT_A_MEMBER = 4403


class FloorKind(StrEnum):
    NORMAL = "normal"
    BROADCAST = "broadcast"
    ADMIN_CALL = "adminCall"
    SOS = "sos"


class ReleaseReason(StrEnum):
    RELEASED = "released"
    TIME_LIMIT = "time_limit"
    HEARTBEAT_TIMEOUT = "heartbeat_timeout"
    DISCONNECTED = "disconnected"
    PREEMPTED = "preempted"
    REVOKED = "revoked"


class LeaveReason(StrEnum):
    REQUESTED = "requested"
    REPLACED = "replaced"
    ACCESS_LOST = "access_lost"
    SCAN_UNAVAILABLE = "scan_unavailable"
    SESSION_ENDED = "session_ended"


class JoinRequest(Schema):
    type: Literal["join"] = "join"
    channel_key: Identifier


class LeaveRequest(Schema):
    type: Literal["leave"] = "leave"
    channel_key: Identifier


class ScanRequest(Schema):
    type: Literal["scan"] = "scan"
    channel_keys: list[Identifier]


class FloorRequest(Schema):
    type: Literal["floor.request"] = "floor.request"
    channel_key: Identifier
    kind: Literal["normal", "sos"] = "normal"
    request_id: Annotated[str, Field(max_length=64)] | None = None


class FloorReleaseRequest(Schema):
    type: Literal["floor.release"] = "floor.release"
    channel_key: Identifier


class DutyRequest(Schema):
    type: Literal["duty"] = "duty"
    is_on_duty: bool


class WatchRequest(Schema):
    type: Literal["watch"] = "watch"
    topics: list[Literal["overview", "loc"]]


class MoveAcknowledgement(Schema):
    type: Literal["move.ack"] = "move.ack"
    channel_key: Identifier


class HeartbeatEvent(Schema):
    type: Literal["heartbeat"] = "heartbeat"


class AudioFrame(Schema):
    type: Literal["audio"] = "audio"
    channel_key: Identifier
    speaker_id: str | None = None
    stream_id: int | None = None
    seq: Annotated[int, Field(ge=0, lt=2**32)]
    codec: Literal["opus"] = "opus"
    sample_rate: Literal[16000] = 16000
    payload: str


class ReadyEvent(Schema):
    type: Literal["ready"] = "ready"
    user_id: str
    server_time: int


class JoinedEvent(Schema):
    type: Literal["joined"] = "joined"
    channel_key: str
    online_user_ids: list[str]


class LeftEvent(Schema):
    type: Literal["left"] = "left"
    channel_key: str
    reason: LeaveReason


class PresenceEvent(Schema):
    type: Literal["presence"] = "presence"
    channel_key: str
    user_id: str
    is_online: bool
    online_count: int


class FloorGrantedEvent(Schema):
    type: Literal["floor.granted"] = "floor.granted"
    channel_key: str
    holder_id: str
    stream_id: int
    granted_at: int
    expires_at: int
    kind: FloorKind
    is_own: bool = False
    request_id: str | None = None


class FloorBusyEvent(Schema):
    type: Literal["floor.busy"] = "floor.busy"
    channel_key: str
    holder_id: str
    kind: FloorKind
    request_id: str | None = None


class FloorReleasedEvent(Schema):
    type: Literal["floor.released"] = "floor.released"
    channel_key: str
    holder_id: str
    stream_id: int
    reason: ReleaseReason
    preempted_by: str | None = None
    preempted_by_kind: FloorKind | None = None


class TransmissionLoggedEvent(Schema):
    type: Literal["transmission.logged"] = "transmission.logged"
    channel_key: str
    transmission: TransmissionResponse


class ChannelOverview(Schema):
    channel_key: str
    online_count: int
    holder_id: str | None


class ChannelOverviewEvent(Schema):
    type: Literal["overview.channels"] = "overview.channels"
    channels: list[ChannelOverview]


class MemberOverview(Schema):
    user_id: str
    channel_key: str | None


class MemberOverviewEvent(Schema):
    type: Literal["overview.members"] = "overview.members"
    members: list[MemberOverview]


class ResourceChangedEvent(Schema):
    type: Literal["resource.changed"] = "resource.changed"
    resource: str


class ErrorEvent(Schema):
    type: Literal["error"] = "error"
    code: str
    message: str
    channel_key: str | None = None
    request_id: str | None = None


ClientMessage = Annotated[
    JoinRequest
    | LeaveRequest
    | ScanRequest
    | FloorRequest
    | FloorReleaseRequest
    | WatchRequest
    | DutyRequest
    | MoveAcknowledgement
    | LocationRequest
    | SosRequest
    | HeartbeatEvent
    | AudioFrame,
    Field(discriminator="type"),
]

ServerMessage = Annotated[
    ReadyEvent
    | JoinedEvent
    | LeftEvent
    | PresenceEvent
    | FloorGrantedEvent
    | FloorBusyEvent
    | FloorReleasedEvent
    | TransmissionLoggedEvent
    | ChannelOverviewEvent
    | MemberOverviewEvent
    | ResourceChangedEvent
    | DirectStateEvent
    | ChannelMovedEvent
    | BroadcastReportEvent
    | MissedBroadcastsEvent
    | LocationEvent
    | LocationAcknowledgement
    | SosStateEvent
    | HeartbeatEvent
    | AudioFrame
    | ErrorEvent,
    Field(discriminator="type"),
]


def build_event_schemas() -> dict[str, Any]:
    """Return the JSON Schema of every event, keyed by its name in the OpenAPI components."""
    schemas: dict[str, Any] = {}
    for name, union in (("ClientMessage", ClientMessage), ("ServerMessage", ServerMessage)):
        schema = TypeAdapter(union).json_schema(ref_template="#/components/schemas/{model}")
        schemas |= schema.pop("$defs") | {name: schema}
    return schemas
