"""Parsing and serialisation of socket messages in both encodings."""

import base64
import struct
from dataclasses import dataclass
from typing import Any

from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json
from websockets.frames import Frame, Opcode

from walkie.realtime.errors import InvalidEventError
from walkie.realtime.events import AudioFrame, ClientMessage
from walkie.schemas.base import Schema

MAX_PACKET_BYTES = 255
MAX_PACKETS_PER_MESSAGE = 5
MAX_ERROR_MESSAGE_LENGTH = 300
SEQ_MODULUS = 1 << 16

_AUDIO_HEADER = struct.Struct(">IH")
_CLIENT_MESSAGE: TypeAdapter[ClientMessage] = TypeAdapter(ClientMessage)


@dataclass(slots=True)
class AudioBatch:
    """Consecutive Opus packets of one stream; `seq` numbers the first."""

    stream_id: int
    seq: int
    packets: list[bytes]


def parse_client_event(text: str) -> ClientMessage:
    try:
        return _CLIENT_MESSAGE.validate_json(text)
    except ValidationError as error:
        detail = error.errors(include_url=False)[0]
        field_path = ".".join(str(part) for part in detail["loc"]) or "event"
        message = f"{field_path}: {detail['msg']}"
        raise InvalidEventError(message[:MAX_ERROR_MESSAGE_LENGTH]) from error


def parse_audio_payload(payload: str) -> bytes:
    try:
        packet = base64.b64decode(payload, validate=True)
    except ValueError as error:
        raise InvalidEventError(f"payload must be base64: {error}") from error
    if not 1 <= len(packet) <= MAX_PACKET_BYTES:
        raise InvalidEventError(f"payload length must be 1 to {MAX_PACKET_BYTES} bytes, got {len(packet)}")
    return packet


def parse_binary_audio(message: bytes) -> AudioBatch:
    message_length = len(message)
    if message_length <= _AUDIO_HEADER.size:
        raise InvalidEventError(
            f"binary message length must exceed {_AUDIO_HEADER.size} bytes, got {message_length}"
        )
    packets: list[bytes] = []
    offset = _AUDIO_HEADER.size
    while offset < message_length:
        if len(packets) == MAX_PACKETS_PER_MESSAGE:
            raise InvalidEventError(f"packet count must be at most {MAX_PACKETS_PER_MESSAGE}")
        packet_length = message[offset]
        offset += 1
        if not 1 <= packet_length <= message_length - offset:
            raise InvalidEventError(
                f"packet length must be at least 1 and at most the remaining "
                f"{message_length - offset} bytes, got {packet_length}"
            )
        packets.append(message[offset : offset + packet_length])
        offset += packet_length
    stream_id, seq = _AUDIO_HEADER.unpack_from(message)
    return AudioBatch(stream_id, seq, packets)


def encode_binary_audio(batch: AudioBatch) -> bytes:
    header = _AUDIO_HEADER.pack(batch.stream_id, batch.seq % SEQ_MODULUS)
    return header + b"".join([bytes((len(packet),)) + packet for packet in batch.packets])


def encode_json_audio(batch: AudioBatch, *, channel_key: str, speaker_id: str) -> list[AudioFrame]:
    return [
        AudioFrame(
            channel_key=channel_key,
            speaker_id=speaker_id,
            stream_id=batch.stream_id,
            seq=seq,
            payload=base64.b64encode(packet).decode(),
        )
        for seq, packet in enumerate(batch.packets, start=batch.seq)
    ]


def build_text_frame(event: Schema | dict[str, Any]) -> bytes:
    """Return `event` as a complete WebSocket frame, which any number of sockets can share."""
    return Frame(Opcode.TEXT, to_json(event)).serialize(mask=False)


def build_binary_frame(message: bytes) -> bytes:
    """Return `message` as a complete WebSocket frame, which any number of sockets can share."""
    return Frame(Opcode.BINARY, message).serialize(mask=False)
