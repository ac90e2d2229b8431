"""Writes the uploads of many members in one transaction."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from functools import reduce
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.limits import FIX_HIDDEN_AFTER, LOW_ACCURACY_M
from walkie.models import LatestFix, Membership, MembershipStatus, TrailFix
from walkie.schemas.location import LatestFixResponse, LocationEvent
from walkie.services.events import ClientEvent, queue_event
from walkie.services.location_rules import Fix, Track, advance_track

LOCATION_TOPIC = "loc"
FIX_FIELD_NAMES = tuple(field.name for field in fields(Fix))
FIX_ADAPTER = TypeAdapter(Fix)

# An organisation id and a user id.
MemberKey = tuple[str, str]


@dataclass(frozen=True)
class Upload:
    """One member's fixes, oldest first and on the server's clock."""

    member_key: MemberKey
    fixes: Sequence[Fix]
    sharing_stopped_at: datetime | None


def get_fix_values(fix: Fix | LatestFix) -> dict[str, Any]:
    return {name: getattr(fix, name) for name in FIX_FIELD_NAMES}


def is_low_accuracy(accuracy_m: float | None) -> bool:
    return accuracy_m is not None and accuracy_m > LOW_ACCURACY_M


def build_latest_fix_response(row: LatestFix) -> LatestFixResponse:
    return LatestFixResponse(
        org_id=row.org_id,
        user_id=row.user_id,
        is_low_accuracy=is_low_accuracy(row.accuracy_m),
        # A backlog from before the stop does not turn sharing on again.
        is_sharing=row.sharing_stopped_at is None or row.recorded_at > row.sharing_stopped_at,
        **get_fix_values(row),
    )


def queue_location_events(session: AsyncSession, rows: Sequence[LatestFix], *, now: datetime) -> None:
    """Queue one `loc` event for each organisation of `rows`."""
    fixes_by_org_id: defaultdict[str, list[LatestFixResponse]] = defaultdict(list)
    for row in rows:
        if now - row.recorded_at < FIX_HIDDEN_AFTER:
            fixes_by_org_id[row.org_id].append(build_latest_fix_response(row))
    for org_id, fixes in fixes_by_org_id.items():
        event = LocationEvent(fixes=fixes, server_time=now).model_dump(mode="json")
        queue_event(session, ClientEvent(event, org_id=org_id, topic=LOCATION_TOPIC))


async def lock_active_members(session: AsyncSession, member_keys: set[MemberKey]) -> set[MemberKey]:
    """Return the active ones of `member_keys`. A removal waits for this lock, and so erases the write."""
    rows = await session.execute(
        select(Membership.org_id, Membership.user_id)
        .where(tuple_(Membership.org_id, Membership.user_id).in_(member_keys))
        .where(Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.org_id, Membership.user_id)
        .with_for_update(key_share=True)
    )
    return {(org_id, user_id) for org_id, user_id in rows}


def apply_upload(row: LatestFix | None, upload: Upload) -> LatestFix | None:
    """Return `row` updated by `upload`, or a new row if there was none."""
    track = Track()
    if row is not None:
        suspect = FIX_ADAPTER.validate_python(row.suspect_fix) if row.suspect_fix else None
        track = Track(latest=Fix(**get_fix_values(row)), suspect=suspect)
    track = reduce(advance_track, upload.fixes, track)
    if track.latest is None:
        return None

    org_id, user_id = upload.member_key
    row = row or LatestFix(org_id=org_id, user_id=user_id)
    for name, value in get_fix_values(track.latest).items():
        setattr(row, name, value)
    row.suspect_fix = FIX_ADAPTER.dump_python(track.suspect, mode="json") if track.suspect else None
    row.sharing_stopped_at = max(
        filter(None, (row.sharing_stopped_at, upload.sharing_stopped_at)), default=None
    )
    return row


async def store_uploads(session: AsyncSession, uploads: Sequence[Upload], *, now: datetime) -> None:
    """Store the uploads of active members, and announce their markers."""
    member_keys = await lock_active_members(session, {upload.member_key for upload in uploads})
    uploads = [upload for upload in uploads if upload.member_key in member_keys]

    trail_values = [
        {"org_id": upload.member_key[0], "user_id": upload.member_key[1], **get_fix_values(fix)}
        for upload in uploads
        for fix in upload.fixes
    ]
    if trail_values:
        await session.execute(
            insert(TrailFix).on_conflict_do_nothing().execution_options(render_nulls=True), trail_values
        )

    stored_rows = await session.scalars(
        select(LatestFix).where(tuple_(LatestFix.org_id, LatestFix.user_id).in_(member_keys))
    )
    rows = {(row.org_id, row.user_id): row for row in stored_rows}
    # The unit of work would issue one UPDATE for each set of changed columns; one upsert replaces them all.
    session.expunge_all()
    for upload in uploads:
        if row := apply_upload(rows.get(upload.member_key), upload):
            rows[upload.member_key] = row
    if rows:
        columns = LatestFix.__table__.columns.keys()
        statement = insert(LatestFix).execution_options(render_nulls=True)
        await session.execute(
            statement.on_conflict_do_update(
                index_elements=["org_id", "user_id"], set_=dict(statement.excluded)
            ),
            [{name: getattr(row, name) for name in columns} for row in rows.values()],
        )
    queue_location_events(session, list(rows.values()), now=now)
