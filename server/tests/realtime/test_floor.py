import itertools
from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from walkie.realtime.events import BROADCAST_KEY, FloorKind, ReleaseReason
from walkie.realtime.floor import (
    FLOOR_TIME_LIMIT_MS,
    HEARTBEAT_TIMEOUT_MS,
    AlreadyHeld,
    Busy,
    Floor,
    Granted,
    Release,
    decide_request,
    get_deadline_ms,
    get_duration_ms,
    get_release_reason,
)

SEEDED = settings(derandomize=True, database=None, deadline=None)


def build_floor(connection_id, channel_key, kind=FloorKind.NORMAL):
    return Floor(
        channel_key=channel_key,
        holder_id=f"user_{connection_id}",
        connection_id=connection_id,
        stream_id=1,
        kind=kind,
        is_direct=channel_key.startswith("ds_"),
        granted_at_ms=0,
    )


def get_decision(held_floors, candidate):
    return decide_request({floor.channel_key: floor for floor in held_floors}, candidate)


YARD = build_floor("a", "yard")
BROADCAST = build_floor("b", BROADCAST_KEY, FloorKind.BROADCAST)
SOS = build_floor("c", "yard", FloorKind.SOS)
DIRECT = build_floor("d", "ds_1")


def test_channels_have_independent_floors():
    assert get_decision([YARD], build_floor("e", "north")) == Granted(())


def test_holder_that_asks_again_keeps_its_grant():
    assert get_decision([YARD], replace(YARD, stream_id=2, granted_at_ms=500)) == AlreadyHeld(YARD)


def test_grant_on_another_key_releases_the_connections_floor():
    assert get_decision([YARD], build_floor("a", "north")) == Granted(
        (Release(YARD, ReleaseReason.RELEASED),)
    )


def test_sos_preempts_only_its_own_channel():
    assert get_decision([YARD, build_floor("e", "north")], SOS) == Granted(
        (Release(YARD, ReleaseReason.PREEMPTED),)
    )


def test_sos_does_not_preempt_sos():
    assert get_decision([SOS], build_floor("e", "yard", FloorKind.SOS)) == Busy(SOS)


def test_broadcast_does_not_preempt_sos_or_a_direct_session():
    assert get_decision([SOS, DIRECT], BROADCAST) == Granted(())


def test_broadcast_blocks_a_normal_request():
    assert get_decision([BROADCAST], YARD) == Busy(BROADCAST)


def test_broadcast_does_not_block_sos_or_a_direct_session():
    assert [get_decision([BROADCAST], SOS), get_decision([BROADCAST], DIRECT)] == [Granted(()), Granted(())]


def test_late_timer_logs_no_more_than_the_time_limit():
    assert get_duration_ms(YARD, now_ms=FLOOR_TIME_LIMIT_MS + 700) == FLOOR_TIME_LIMIT_MS


def test_late_timer_reports_the_deadline_that_passed_first():
    reason = get_release_reason(YARD, renewed_at_ms=0, now_ms=FLOOR_TIME_LIMIT_MS)

    assert reason is ReleaseReason.HEARTBEAT_TIMEOUT


@SEEDED
@given(renewed_at_ms=st.integers(0, FLOOR_TIME_LIMIT_MS))
def test_floor_ends_exactly_at_its_deadline(renewed_at_ms):
    deadline_ms = get_deadline_ms(YARD, renewed_at_ms=renewed_at_ms)

    assert deadline_ms <= min(FLOOR_TIME_LIMIT_MS, renewed_at_ms + HEARTBEAT_TIMEOUT_MS)
    assert get_release_reason(YARD, renewed_at_ms=renewed_at_ms, now_ms=deadline_ms - 1) is None
    assert get_release_reason(YARD, renewed_at_ms=renewed_at_ms, now_ms=deadline_ms) is not None


TARGETS = [
    *itertools.product(["yard", "north"], [FloorKind.NORMAL, FloorKind.SOS]),
    (BROADCAST_KEY, FloorKind.BROADCAST),
    ("ds_1", FloorKind.NORMAL),
    ("ds_2", FloorKind.ADMIN_CALL),
]
# A target of None releases the connection's floor.
OPERATIONS = st.lists(st.tuples(st.sampled_from("abcde"), st.sampled_from([None, *TARGETS])), max_size=40)


def is_preemptible(floor):
    return floor.kind is FloorKind.NORMAL and not floor.is_direct


@SEEDED
@given(operations=OPERATIONS)
def test_invariants_hold_after_any_sequence_of_requests(operations):
    floors = []
    for connection_id, target in operations:
        if target is None:
            floors = [floor for floor in floors if floor.connection_id != connection_id]
            continue
        candidate = build_floor(connection_id, *target)
        decision = get_decision(floors, candidate)
        if isinstance(decision, Granted):
            for release in decision.releases:
                is_own = release.floor.connection_id == connection_id
                assert is_own or (is_preemptible(release.floor) and not is_preemptible(candidate))
                floors.remove(release.floor)
            floors.append(candidate)

        keys = {floor.channel_key for floor in floors}
        assert len(keys) == len({floor.connection_id for floor in floors}) == len(floors)
        assert BROADCAST_KEY not in keys or not any(map(is_preemptible, floors))
