"""The expected outcome of every socket event for: owner, supervisor, member.

A removed member, a non-member and an anonymous client have their socket closed, whatever they send.
"""

from collections.abc import Callable
from typing import NamedTuple

from tests.permissions import scene

OK = "ok"
FORBIDDEN = "forbidden"
HIDDEN = "channel_not_found"
NO_ALERT = "sos_not_active"
LOCKED = "premium_required"


class Row(NamedTuple):
    outcomes: tuple[str, str, str]
    # The last event is the subject. The outcome is the code of the first error.
    events: list[dict]
    arrange: Callable | None = None


def build_event(event_type, channel_key="{channel_id}", **fields):
    return {"type": event_type, "channelKey": channel_key, **fields}


JOIN = build_event("join")
REQUEST = build_event("floor.request")
SOS = {"type": "sos", "id": "{alert_id}"}
SCAN = {"type": "scan", "channelKeys": ["{channel_id}"]}

EVENT_TABLE = [
    Row((OK, OK, OK), [{"type": "heartbeat"}]),
    Row((OK, OK, OK), [{"type": "watch", "topics": ["overview", "loc"]}]),
    Row((OK, OK, OK), [{"type": "duty", "isOnDuty": False}]),
    Row((OK, OK, OK), [JOIN]),
    Row((OK, OK, HIDDEN), [JOIN], scene.use_private_channel),
    Row((HIDDEN, HIDDEN, OK), [build_event("join", "{direct_id}")], scene.talk_with_member),
    Row((OK, OK, OK), [JOIN, build_event("leave")]),
    Row((OK, OK, OK), [SCAN], scene.use_dispatch_channel),
    Row((LOCKED, LOCKED, LOCKED), [SCAN], scene.use_free_plan),
    Row((OK, OK, OK), [JOIN, REQUEST]),
    Row(("not_joined",) * 3, [REQUEST], scene.use_private_channel),
    Row((OK, OK, FORBIDDEN), [build_event("floor.request", "broadcast")]),
    Row((LOCKED, LOCKED, FORBIDDEN), [build_event("floor.request", "broadcast")], scene.use_free_plan),
    Row((OK, OK, FORBIDDEN), [JOIN, build_event("floor.request", kind="sos")], scene.open_alert),
    Row((NO_ALERT, NO_ALERT, FORBIDDEN), [JOIN, build_event("floor.request", kind="sos")]),
    Row((OK, OK, OK), [SOS]),
    Row((LOCKED, LOCKED, LOCKED), [SOS], scene.use_free_plan),
    Row((LOCKED, LOCKED, FORBIDDEN), [JOIN, build_event("floor.request", kind="sos")], scene.use_free_plan),
    Row((OK, OK, OK), [JOIN, REQUEST, build_event("floor.release")]),
    Row((OK, OK, OK), [JOIN, REQUEST, build_event("audio", seq=0, payload="CAAA")]),
    Row(("floor_not_held",) * 3, [JOIN, build_event("audio", seq=0, payload="CAAA")]),
    Row((OK, OK, OK), [build_event("move.ack")]),
    Row(
        (OK, OK, OK),
        [{"type": "loc", "lat": 1, "lng": 2, "accuracyM": 5, "recordedAt": "2030-01-07T09:00:00Z"}],
    ),
]
