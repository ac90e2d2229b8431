from datetime import UTC, datetime, timedelta
from functools import reduce

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.location.support import START_LNG, get_lat
from walkie.limits import TRAIL_RETENTION
from walkie.services.location_rules import (
    Fix,
    Track,
    advance_track,
    correct_fix_times,
    correct_stop_time,
    remove_jumps,
)

NOW = datetime(2030, 1, 7, 9, tzinfo=UTC)
TIMES = st.datetimes(timezones=st.just(UTC))
PROPERTY_SETTINGS = settings(derandomize=True, deadline=None, max_examples=60, database=None)


def create_fix(north_m=0, elapsed_s=0, speed_mps=None, recorded_at=NOW):
    return Fix(
        get_lat(north_m), START_LNG, 5, speed_mps, None, None, recorded_at + timedelta(seconds=elapsed_s)
    )


@PROPERTY_SETTINGS
@given(st.lists(TIMES, max_size=6), st.none() | TIMES)
def test_corrected_times_lie_within_the_trail(times, sent_at):
    fixes = correct_fix_times([create_fix(recorded_at=time) for time in times], sent_at=sent_at, now=NOW)

    assert all(NOW - TRAIL_RETENTION < fix.recorded_at <= NOW for fix in fixes)


@PROPERTY_SETTINGS
@given(TIMES, st.none() | TIMES)
def test_corrected_stop_time_is_never_in_the_future(stopped_at, sent_at):
    assert correct_stop_time(stopped_at, sent_at=sent_at, now=NOW) <= NOW


@PROPERTY_SETTINGS
@given(st.permutations([create_fix(index * 150, index * 5) for index in range(8)]))
def test_marker_is_the_newest_fix_in_any_arrival_order(fixes):
    assert reduce(advance_track, fixes, Track()).latest == create_fix(7 * 150, 7 * 5)


def test_future_fix_does_not_shift_the_rest_of_its_batch():
    fixes = correct_fix_times([create_fix(elapsed_s=-60), create_fix(elapsed_s=3600)], sent_at=None, now=NOW)

    assert [fix.recorded_at for fix in fixes] == [NOW - timedelta(seconds=60), NOW]


def test_repeated_upload_does_not_confirm_a_jump():
    jump = create_fix(10_000, 5)

    assert reduce(advance_track, [create_fix(), jump, jump], Track()).latest == create_fix()


def test_trail_keeps_a_confirmed_jump():
    fixes = [create_fix(), create_fix(10_000, 5), create_fix(10_050, 10)]

    assert remove_jumps(fixes) == fixes


def test_flight_is_not_a_jump():
    fixes = [create_fix(index * 15_000, index * 60, speed_mps=250) for index in range(4)]

    assert remove_jumps(fixes) == fixes
