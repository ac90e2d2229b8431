"""What the scripted member says, and the files that hold it as Opus packets, one base64 packet a line."""

import base64
from pathlib import Path

SPEECH_DIRECTORY = Path(__file__).parent / "speech"

GREETING = "greeting"
REPLIES = ("loud-and-clear", "copy-that", "standing-by")
PHRASE_TEXTS = {
    GREETING: "Radio check. Hold the talk button, say something, and I will answer. Over.",
    "loud-and-clear": "I read you loud and clear. Over.",
    "copy-that": "Copy that. I am five minutes from the depot. Over.",
    "standing-by": "Understood. Standing by on this channel.",
}


def read_packets(phrase_name: str) -> list[bytes]:
    return [base64.b64decode(line) for line in _get_path(phrase_name).read_text().splitlines()]


def write_packets(phrase_name: str, packets: list[bytes]) -> None:
    _get_path(phrase_name).write_text("".join(f"{base64.b64encode(packet).decode()}\n" for packet in packets))


def _get_path(phrase_name: str) -> Path:
    return SPEECH_DIRECTORY / f"{phrase_name}.base64"
