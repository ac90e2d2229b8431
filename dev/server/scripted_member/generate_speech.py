"""Rewrites the files in speech/ from `PHRASE_TEXTS`. Needs espeak-ng, SoX and libopus.

server/.venv/bin/python -m dev.server.scripted_member.generate_speech
"""

import ctypes
import ctypes.util
import subprocess

from dev.server.scripted_member.phrases import PHRASE_TEXTS, write_packets

SAMPLE_RATE = 16_000
FRAME_SAMPLES = 320
FRAME_BYTES = FRAME_SAMPLES * 2
BITRATE = 16_000
MAX_PACKET_BYTES = 255
OPUS_APPLICATION_VOIP = 2048
OPUS_SET_BITRATE_REQUEST = 4002


def synthesise_speech(text: str) -> bytes:
    """Return `text` as 16-bit mono PCM at SAMPLE_RATE."""
    wav = subprocess.check_output(["espeak-ng", "-v", "en-us", "-s", "160", "--stdout", text])
    output_format = ["-t", "s16", "-r", str(SAMPLE_RATE), "-c", "1"]
    return subprocess.check_output(
        ["sox", "-V1", "-R", "-t", "wav", "-", *output_format, "-", "norm", "-6"], input=wav
    )


def encode_speech(pcm: bytes) -> list[bytes]:
    opus = ctypes.CDLL(ctypes.util.find_library("opus") or "libopus")
    encoder = ctypes.create_string_buffer(opus.opus_encoder_get_size(1))
    _check_result(opus.opus_encoder_init(encoder, SAMPLE_RATE, 1, OPUS_APPLICATION_VOIP))
    # Declaring the fixed parameters makes ctypes use the variadic calling convention for the rest.
    opus.opus_encoder_ctl.argtypes = [ctypes.c_void_p, ctypes.c_int]
    _check_result(opus.opus_encoder_ctl(encoder, OPUS_SET_BITRATE_REQUEST, BITRATE))
    packet = ctypes.create_string_buffer(MAX_PACKET_BYTES)
    packets = []
    for offset in range(0, len(pcm), FRAME_BYTES):
        frame = pcm[offset : offset + FRAME_BYTES].ljust(FRAME_BYTES, b"\0")
        packet_length = _check_result(
            opus.opus_encode(encoder, frame, FRAME_SAMPLES, packet, MAX_PACKET_BYTES)
        )
        packets.append(packet.raw[:packet_length])
    return packets


def _check_result(result: int) -> int:
    if result < 0:
        raise RuntimeError(f"libopus returned error {result}")
    return result


if __name__ == "__main__":
    for phrase_name, phrase_text in PHRASE_TEXTS.items():
        write_packets(phrase_name, encode_speech(synthesise_speech(phrase_text)))
