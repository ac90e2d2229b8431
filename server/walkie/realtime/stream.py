"""The audio path: from the floor holder's message to every other subscriber's transport."""

from dataclasses import dataclass

from walkie.realtime import codec
from walkie.realtime.connection import Connection
from walkie.realtime.errors import FloorNotHeldError
from walkie.realtime.events import AudioFrame
from walkie.realtime.floor import Floor
from walkie.realtime.peers import PeerAudio, Peers
from walkie.realtime.subscribers import Subscribers


@dataclass(eq=False, slots=True, kw_only=True)
class Stream:
    """A granted floor. `speaker` is None when the speaker's socket is on another node."""

    floor: Floor
    speaker: Connection | None
    subscribers: Subscribers
    renewed_at_ms: int
    initial_user_ids: frozenset[str]


def relay_binary_message(speaker: Connection, message: bytes, *, peers: Peers, now_ms: int) -> None:
    batch = codec.parse_binary_audio(message)
    stream = speaker.stream
    if stream is None or stream.floor.stream_id != batch.stream_id:
        raise FloorNotHeldError(f"streamId {batch.stream_id} is not held by this connection")
    stream.renewed_at_ms = now_ms
    _write_to_listeners(stream, batch, message)
    _send_to_peers(speaker.org_id, stream, message, peers)


def relay_json_frame(speaker: Connection, frame: AudioFrame, *, peers: Peers, now_ms: int) -> None:
    packet = codec.parse_audio_payload(frame.payload)
    stream = speaker.stream
    if stream is None or stream.floor.channel_key != frame.channel_key:
        raise FloorNotHeldError(f"the floor of {frame.channel_key} is not held by this connection")
    stream.renewed_at_ms = now_ms
    batch = codec.AudioBatch(stream.floor.stream_id, frame.seq, [packet])
    message = codec.encode_binary_audio(batch)
    _write_to_listeners(stream, batch, message)
    _send_to_peers(speaker.org_id, stream, message, peers)


def relay_peer_message(stream: Stream, message: bytes) -> None:
    batch = codec.parse_binary_audio(message)
    if batch.stream_id == stream.floor.stream_id:
        _write_to_listeners(stream, batch, message)


def _send_to_peers(org_id: str, stream: Stream, binary_message: bytes, peers: Peers) -> None:
    for node_id in stream.subscribers.peer_connection_counts:
        peers.send_audio(PeerAudio(org_id, stream.floor.channel_key, binary_message), node_id)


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


def _write_audio(connections: set[Connection], data: bytes, speaker: Connection | None) -> None:
    for connection in connections:
        if connection is not speaker:
            connection.writer.write_audio(data)
