"""The audio path: from the floor holder's message to every other subscriber's transport."""

from dataclasses import dataclass

from walkie.realtime import codec
from walkie.realtime.connection import Connection
from walkie.realtime.errors import FloorNotHeldError
from walkie.realtime.events import AudioFrame
from walkie.realtime.floor import Floor
from walkie.realtime.subscribers import Subscribers


@dataclass(eq=False, slots=True, kw_only=True)
class Stream:
    """A granted floor, as seen by the process that holds the speaker's socket."""

    floor: Floor
    speaker: Connection
    subscribers: Subscribers
    renewed_at_ms: int
    initial_user_ids: frozenset[str]


def relay_binary_message(speaker: Connection, message: bytes, *, now_ms: int) -> None:
    batch = codec.parse_binary_audio(message)
    stream = speaker.stream
    if stream is None or stream.floor.stream_id != batch.stream_id:
        raise FloorNotHeldError(f"streamId {batch.stream_id} is not held by this connection")
    stream.renewed_at_ms = now_ms
    _write_to_listeners(stream, batch, message)


def relay_json_frame(speaker: Connection, frame: AudioFrame, *, now_ms: int) -> None:
    packet = codec.parse_audio_payload(frame.payload)
    stream = speaker.stream
    if stream is None or stream.floor.channel_key != frame.channel_key:
        raise FloorNotHeldError(f"the floor of {frame.channel_key} is not held by this connection")
    stream.renewed_at_ms = now_ms
    batch = codec.AudioBatch(stream.floor.stream_id, frame.seq, [packet])
    _write_to_listeners(stream, batch, codec.encode_binary_audio(batch))


def _write_to_listeners(stream: Stream, batch: codec.AudioBatch, binary_message: bytes) -> None:
    subscribers = stream.subscribers
    if subscribers.binary_connections:
        frame = codec.build_binary_frame(binary_message)
        _write_audio(subscribers.binary_connections, frame, stream.speaker)
    if subscribers.json_connections:
        events = codec.encode_json_audio(
            batch, channel_key=stream.floor.channel_key, speaker_id=stream.floor.holder_id
        )
        frames = b"".join(map(codec.build_text_frame, events))
        _write_audio(subscribers.json_connections, frames, stream.speaker)


def _write_audio(connections: set[Connection], data: bytes, speaker: Connection) -> None:
    for connection in connections:
        if connection is not speaker:
            connection.writer.write_audio(data)
