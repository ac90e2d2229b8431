import base64
import json
from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.sockets import build_binary_audio
from walkie.realtime import codec
from walkie.realtime.errors import InvalidEventError

SEEDED = settings(derandomize=True, database=None, deadline=None)

BATCHES = st.builds(
    codec.AudioBatch,
    stream_id=st.integers(0, 2**32 - 1),
    seq=st.integers(0, 2**16 - 1),
    packets=st.lists(st.binary(min_size=1, max_size=255), min_size=1, max_size=5),
)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=8), st.lists, max_leaves=3
)
EVENT_TEXTS = st.fixed_dictionaries(
    {"type": st.sampled_from(["join", "scan", "floor.request", "audio", "watch"]) | JSON_VALUES},
    optional=dict.fromkeys(["channelKey", "channelKeys", "seq", "payload", "kind", "topics"], JSON_VALUES),
).map(json.dumps)


def test_binary_layout_is_big_endian_with_length_prefixed_packets():
    message = codec.encode_binary_audio(codec.AudioBatch(0x01020304, 0x0506, [b"ab", b"c"]))

    assert message == b"\x01\x02\x03\x04\x05\x06\x02ab\x01c"


def test_binary_seq_wraps_at_16_bits():
    assert codec.encode_binary_audio(codec.AudioBatch(1, 2**16 + 3, [b"a"])) == build_binary_audio(1, 3, b"a")


@pytest.mark.parametrize(
    ("message", "expected_error"),
    [
        (build_binary_audio(1, 0), "must exceed 6 bytes, got 6"),
        (build_binary_audio(1, 0, b""), "got 0"),
        (build_binary_audio(1, 0, b"abc")[:-1], "remaining 2 bytes, got 3"),
        (build_binary_audio(1, 0, *[b"a"] * 6), "at most 5"),
    ],
)
def test_malformed_binary_message_names_the_fault(message, expected_error):
    with pytest.raises(InvalidEventError, match=expected_error):
        codec.parse_binary_audio(message)


@SEEDED
@given(batch=BATCHES)
def test_binary_encoding_round_trips(batch):
    assert codec.parse_binary_audio(codec.encode_binary_audio(batch)) == batch


@SEEDED
@given(batch=BATCHES)
def test_json_encoding_round_trips(batch):
    frames = codec.encode_json_audio(batch, channel_key="ch_1", speaker_id="u_1")

    parsed = [codec.parse_client_event(frame.model_dump_json()) for frame in frames]

    assert [(frame.seq, codec.parse_audio_payload(frame.payload)) for frame in parsed] == list(
        enumerate(batch.packets, start=batch.seq)
    )


@SEEDED
@given(batch=BATCHES, cut_length=st.integers(0, 8), suffix=st.binary(max_size=8))
def test_damaged_binary_message_is_refused_or_parsed_without_loss(batch, cut_length, suffix):
    encoded = codec.encode_binary_audio(batch)
    message = encoded[: len(encoded) - cut_length] + suffix

    with suppress(InvalidEventError):
        assert codec.encode_binary_audio(codec.parse_binary_audio(message)) == message


@SEEDED
@given(text=EVENT_TEXTS | st.text())
def test_any_text_is_refused_or_parsed_as_its_own_type(text):
    with suppress(InvalidEventError):
        assert codec.parse_client_event(text).type == json.loads(text)["type"]


@SEEDED
@given(payload=st.text() | st.binary(max_size=300).map(lambda packet: base64.b64encode(packet).decode()))
def test_any_payload_is_refused_or_fits_the_binary_encoding(payload):
    with suppress(InvalidEventError):
        assert 1 <= len(codec.parse_audio_payload(payload)) <= 255
