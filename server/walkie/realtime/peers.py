"""The messages that nodes exchange, and their encoding."""

from dataclasses import dataclass
from typing import Any, get_args

from pydantic import TypeAdapter

from walkie.cluster.interfaces import Broker
from walkie.realtime.events import FloorKind, ReleaseReason
from walkie.realtime.floor import Floor
from walkie.services.events import AccessChanged, ClientEvent, SessionsRevoked


@dataclass(frozen=True, slots=True)
class ConnectionState:
    """What other nodes know of a connection. `keys` includes the broadcast key, and is empty once closed."""

    id: str
    org_id: str
    user_id: str
    is_on_duty: bool
    selected_key: str | None
    keys: tuple[str, ...]


@dataclass(frozen=True)
class SnapshotRequest:
    pass


@dataclass(frozen=True)
class Snapshot:
    """All of the sender's connections."""

    connections: list[ConnectionState]


@dataclass(frozen=True)
class StreamAnnouncement:
    """Sent at the grant, and repeated for as long as the stream lasts."""

    org_id: str
    floor: Floor


@dataclass(frozen=True)
class StreamEnd:
    org_id: str
    floor: Floor
    reason: ReleaseReason
    preempted_by: str | None
    preempted_by_kind: FloorKind | None


@dataclass(slots=True)
class PeerAudio:
    org_id: str
    channel_key: str
    binary_message: bytes


SharedEvent = AccessChanged | SessionsRevoked | ClientEvent
JsonMessage = ConnectionState | SnapshotRequest | Snapshot | StreamAnnouncement | StreamEnd | SharedEvent

_AUDIO_TYPE_NAME = b"PeerAudio"
_ADAPTERS: dict[bytes, TypeAdapter[Any]] = {
    message_type.__name__.encode(): TypeAdapter(message_type) for message_type in get_args(JsonMessage)
}


class Peers:
    """Sends to the other nodes. A message is its type's name, a space and its body."""

    def __init__(self, broker: Broker) -> None:
        self._broker = broker

    def send_message(self, message: JsonMessage, node_id: str | None = None) -> None:
        type_name = type(message).__name__.encode()
        self._broker.send_message(b"%b %b" % (type_name, _ADAPTERS[type_name].dump_json(message)), node_id)

    def send_audio(self, audio: PeerAudio, node_id: str) -> None:
        fields = (_AUDIO_TYPE_NAME, audio.org_id.encode(), audio.channel_key.encode(), audio.binary_message)
        self._broker.send_message(b" ".join(fields), node_id)


def parse_peer_message(message: bytes) -> JsonMessage | PeerAudio:
    type_name, body = message.split(b" ", 1)
    if type_name == _AUDIO_TYPE_NAME:
        org_id, channel_key, binary_message = body.split(b" ", 2)
        return PeerAudio(org_id.decode(), channel_key.decode(), binary_message)
    parsed: JsonMessage = _ADAPTERS[type_name].validate_json(body)
    return parsed
