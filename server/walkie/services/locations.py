"""Reads and erases members' locations. `LocationWriter` stores them."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Row, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.limits import FIX_HIDDEN_AFTER, TRAIL_MAX_FIXES, TRAIL_RETENTION
from walkie.models import LatestFix, Membership, TrailFix
from walkie.schemas.location import LatestFixList
from walkie.services import memberships, plans
from walkie.services.events import queue_resource_change
from walkie.services.location_rules import Fix, remove_jumps
from walkie.services.location_storage import (
    FIX_FIELD_NAMES,
    build_latest_fix_response,
    is_low_accuracy,
    lock_active_members,
    queue_location_events,
)


async def list_latest_fixes(session: AsyncSession, *, membership: Membership, now: datetime) -> LatestFixList:
    rows = await session.scalars(
        select(LatestFix)
        .where(LatestFix.org_id == membership.org_id, LatestFix.recorded_at > now - FIX_HIDDEN_AFTER)
        .order_by(LatestFix.user_id)
    )
    return LatestFixList(items=[build_latest_fix_response(row) for row in rows], server_time=now)


def encode_trail(rows: Sequence[Row[*tuple[Any, ...]]], *, org_id: str, user_id: str) -> bytes:
    # A LocationFixResponse for each fix takes four times as long as these dictionaries.
    items = [
        {
            "userId": user_id,
            "orgId": org_id,
            "lat": fix.lat,
            "lng": fix.lng,
            "accuracyM": fix.accuracy_m,
            "speedMps": fix.speed_mps,
            "headingDeg": fix.heading_deg,
            "batteryLevel": fix.battery_level,
            "recordedAt": fix.recorded_at,
            "isLowAccuracy": is_low_accuracy(fix.accuracy_m),
        }
        for fix in remove_jumps(Fix(*row) for row in reversed(rows))
    ]
    return to_json({"items": items})


async def get_trail_json(
    session: AsyncSession, *, membership: Membership, user_id: str, now: datetime
) -> bytes:
    """Return the last 24 hours of `user_id`, oldest first and without impossible jumps."""
    if user_id != membership.user_id:
        plans.require_dispatcher(membership)
        await memberships.get_target_membership(session, org_id=membership.org_id, user_id=user_id)

    result = await session.execute(
        select(*(getattr(TrailFix, name) for name in FIX_FIELD_NAMES))
        .where(TrailFix.org_id == membership.org_id, TrailFix.user_id == user_id)
        .where(TrailFix.recorded_at > now - TRAIL_RETENTION)
        .order_by(TrailFix.recorded_at.desc())
        .limit(TRAIL_MAX_FIXES)
    )
    # A whole day is 17,280 fixes, too much work for the event loop that relays audio.
    return await asyncio.to_thread(encode_trail, result.all(), org_id=membership.org_id, user_id=user_id)


async def mark_sharing_stopped(session: AsyncSession, *, user_id: str, now: datetime) -> None:
    """Label the user's markers "Sharing off". A device that still shares clears that with its next fix."""
    rows = await session.scalars(
        update(LatestFix)
        .where(LatestFix.user_id == user_id)
        .values(sharing_stopped_at=now)
        .returning(LatestFix)
    )
    queue_location_events(session, rows.all(), now=now)


async def erase_member_fixes(session: AsyncSession, *, org_id: str, user_id: str) -> None:
    """Erase the fixes of a membership that this transaction ends."""
    # The lock waits for a write in progress, and holds later ones until the membership has ended.
    await lock_active_members(session, {(org_id, user_id)})
    for model in (LatestFix, TrailFix):
        await session.execute(delete(model).where(model.org_id == org_id, model.user_id == user_id))
    queue_resource_change(session, "locations", org_id=org_id)


async def prune_fixes(session: AsyncSession, *, now: datetime) -> None:
    for model in (LatestFix, TrailFix):
        await session.execute(delete(model).where(model.recorded_at <= now - TRAIL_RETENTION))
