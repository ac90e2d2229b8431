"""The life of an SOS alert. Every change holds the alert's row lock, and is safe to repeat."""

from datetime import UTC, datetime

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.errors import DomainError, ForbiddenError, NotFoundError
from walkie.models import LatestFix, Membership, SosAlert, SosState
from walkie.schemas.sos import SosAlertCreate, SosAlertResponse, SosAlertUpdate, SosStateEvent
from walkie.services import channel_access, memberships, permissions, plans, pushes, sos_visibility
from walkie.services.events import AccessChanged, ClientEvent, queue_event, queue_resource_change
from walkie.services.location_rules import get_clock_offset
from walkie.services.presence import PresenceReader

EPOCH = datetime.fromtimestamp(0, UTC)


class AlertNotFoundError(NotFoundError):
    code = "sos_not_found"


class AlertIdConflictError(DomainError):
    status_code = 409
    code = "sos_id_conflict"


class AlertClosedError(DomainError):
    status_code = 409
    code = "sos_closed"


class AlertNotAcknowledgedError(DomainError):
    status_code = 409
    code = "sos_not_acknowledged"


class CancelWindowExpiredError(DomainError):
    status_code = 409
    code = "sos_cancel_expired"


async def create_alert(
    session: AsyncSession,
    presence: PresenceReader,
    *,
    membership: Membership,
    body: SosAlertCreate,
    now: datetime,
) -> SosAlertResponse:
    """Open the alert `body.id`. A retry returns the stored alert, even after a downgrade."""
    alert_id = str(body.id)
    if await session.get(SosAlert, alert_id) is None:
        plans.require_premium(membership.organisation)
        if await _insert_alert(session, presence, membership=membership, body=body, now=now):
            alert = await _lock_alert(session, membership=membership, alert_id=alert_id)
            _apply_update(alert, body, now=now)
            await _attach_shared_fix(session, alert)
            return await _announce_change(session, alert, now=now, push_kind=pushes.SOS)

    alert = await session.get_one(SosAlert, alert_id)
    if (alert.org_id, alert.user_id) != (membership.org_id, membership.user_id):
        raise AlertIdConflictError(f"id {alert_id} belongs to another alert")
    response = sos_visibility.describe_alert(alert, now=now)
    _queue_state_event(session, response, [alert.user_id])
    return response


async def get_alert(
    session: AsyncSession, *, membership: Membership, alert_id: str, now: datetime
) -> SosAlertResponse:
    """Return an alert in any state, to its sender or a supervisor."""
    alert = await _lock_alert(session, membership=membership, alert_id=alert_id)
    if alert.user_id != membership.user_id:
        permissions.require_supervisor(membership)
    return sos_visibility.describe_alert(alert, now=now)


async def update_alert(
    session: AsyncSession, *, membership: Membership, alert_id: str, body: SosAlertUpdate, now: datetime
) -> SosAlertResponse:
    alert = await _lock_alert(session, membership=membership, alert_id=alert_id)
    _require_sender(alert, membership)
    _require_active(alert)
    _apply_update(alert, body, now=now)
    return await _announce_change(session, alert, now=now)


async def cancel_alert(
    session: AsyncSession, *, membership: Membership, alert_id: str, now: datetime
) -> SosAlertResponse:
    """Cancel within the window, which an acknowledgement does not shorten."""
    alert = await _lock_alert(session, membership=membership, alert_id=alert_id)
    _require_sender(alert, membership)
    if alert.state is SosState.CANCELLED:
        return sos_visibility.describe_alert(alert, now=now)
    _require_active(alert)
    if now > alert.received_at + limits.SOS_CANCEL_WINDOW:
        raise CancelWindowExpiredError(
            f"alert {alert_id} can be cancelled for {limits.SOS_CANCEL_WINDOW.seconds} s after it is received"
        )
    alert.state, alert.closed_at = SosState.CANCELLED, now
    return await _announce_change(session, alert, now=now, push_kind=pushes.SOS_CLOSED)


async def acknowledge_alert(
    session: AsyncSession, *, membership: Membership, alert_id: str, now: datetime
) -> SosAlertResponse:
    """The first supervisor is recorded; later ones get the alert as it is. The plan does not matter."""
    permissions.require_supervisor(membership)
    alert = await _lock_alert(session, membership=membership, alert_id=alert_id)
    _require_active(alert)
    if alert.state is SosState.ACKNOWLEDGED:
        return sos_visibility.describe_alert(alert, now=now)
    alert.state, alert.acknowledged_at = SosState.ACKNOWLEDGED, now
    alert.acknowledger = membership.user
    await pushes.queue_push(
        session,
        pushes.SOS_ACKNOWLEDGED,
        org_id=alert.org_id,
        sender_id=membership.user_id,
        subject_id=alert.id,
        user_ids=[alert.user_id],
        text_key="sosAcknowledged",
        now=now,
    )
    return await _announce_change(session, alert, now=now)


async def resolve_alert(
    session: AsyncSession, *, membership: Membership, alert_id: str, now: datetime
) -> SosAlertResponse:
    permissions.require_supervisor(membership)
    alert = await _lock_alert(session, membership=membership, alert_id=alert_id)
    if alert.state is SosState.RESOLVED:
        return sos_visibility.describe_alert(alert, now=now)
    _require_active(alert)
    if alert.state is not SosState.ACKNOWLEDGED:
        raise AlertNotAcknowledgedError(f"state must be acknowledged, got {alert.state}")
    alert.state, alert.closed_at = SosState.RESOLVED, now
    alert.resolver = membership.user
    return await _announce_change(session, alert, now=now, push_kind=pushes.SOS_CLOSED)


async def erase_member_positions(session: AsyncSession, *, membership: Membership) -> None:
    """Erase the positions of a leaving member's closed alerts. An active alert still needs its position."""
    is_member_alert = (SosAlert.org_id == membership.org_id) & (SosAlert.user_id == membership.user_id)
    if await session.scalar(select(SosAlert.id).where(is_member_alert).limit(1)):
        await _erase_positions(session, is_member_alert & SosAlert.closed_at.is_not(None))
        # Deleting the account also deletes its alerts, which members see from any organisation.
        members = await memberships.list_active_memberships(session, org_id=membership.org_id)
        queue_resource_change(session, "sos-alerts", user_ids=tuple(member.user_id for member in members))


async def prune_positions(session: AsyncSession, *, now: datetime) -> None:
    await _erase_positions(session, SosAlert.closed_at <= now - limits.TRAIL_RETENTION)


async def _erase_positions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    await session.execute(
        update(SosAlert)
        .where(condition, SosAlert.lat.is_not(None))
        .values(lat=None, lng=None, accuracy_m=None, located_at=None)
    )


async def _insert_alert(
    session: AsyncSession,
    presence: PresenceReader,
    *,
    membership: Membership,
    body: SosAlertCreate,
    now: datetime,
) -> bool:
    """Return False when a concurrent retry has inserted the alert first."""
    statement = insert(SosAlert).values(
        id=str(body.id),
        org_id=membership.org_id,
        user_id=membership.user_id,
        channel_id=await _find_channel_id(session, presence, membership, body.channel_key),
        note="",
        state=SosState.OPEN,
        created_at=_correct_time(body.created_at, sent_at=body.sent_at, now=now),
        received_at=now,
        updated_at=now,
        version=0,
    )
    return await session.scalar(statement.on_conflict_do_nothing().returning(SosAlert.id)) is not None


async def _find_channel_id(
    session: AsyncSession, presence: PresenceReader, membership: Membership, channel_key: str | None
) -> str | None:
    """Return `channel_key` if it is usable, else a channel that the sender is on. It never refuses an SOS."""
    channels = await channel_access.list_accessible_channels(session, membership=membership)
    channel_ids = [channel.id for channel in channels]
    if channel_key in channel_ids:
        return channel_key
    presence_by_key = await presence.get_channel_presence(membership.org_id)
    joined_keys = {key for key, entry in presence_by_key.items() if membership.user_id in entry.user_ids}
    return next((channel_id for channel_id in channel_ids if channel_id in joined_keys), None)


def _correct_time(time: datetime | None, *, sent_at: datetime | None, now: datetime) -> datetime:
    """Return a device's `time` on the server's clock, between the epoch and `now`."""
    if time is None:
        return now
    age = now - time - get_clock_offset(sent_at=sent_at, newest_at=time, now=now)
    return now - min(age, now - EPOCH)


def _apply_update(alert: SosAlert, body: SosAlertUpdate, *, now: datetime) -> None:
    if body.note is not None:
        alert.note = body.note
    located_at = _correct_time(body.located_at, sent_at=body.sent_at, now=now)
    if body.lat is not None and (alert.located_at is None or located_at >= alert.located_at):
        alert.lat, alert.lng, alert.accuracy_m = body.lat, body.lng, body.accuracy_m
        alert.located_at = located_at


async def _attach_shared_fix(session: AsyncSession, alert: SosAlert) -> None:
    fix = await session.get(LatestFix, (alert.org_id, alert.user_id))
    if fix and (alert.located_at is None or fix.recorded_at > alert.located_at):
        alert.lat, alert.lng, alert.accuracy_m = fix.lat, fix.lng, fix.accuracy_m
        alert.located_at = fix.recorded_at


async def _lock_alert(session: AsyncSession, *, membership: Membership, alert_id: str) -> SosAlert:
    is_match = (SosAlert.id == alert_id.lower()) & (SosAlert.org_id == membership.org_id)
    # Locked apart from the read: a locking read that has waited would join the earlier version's rows.
    locked_id = await session.scalar(select(SosAlert.id).where(is_match).with_for_update(key_share=True))
    if locked_id is None:
        raise AlertNotFoundError(f"organisation {membership.org_id} has no alert {alert_id}")
    return await session.get_one(SosAlert, locked_id, populate_existing=True)


def _require_sender(alert: SosAlert, membership: Membership) -> None:
    if alert.user_id != membership.user_id:
        raise ForbiddenError(f"only its sender may change or cancel alert {alert.id}")


def _require_active(alert: SosAlert) -> None:
    if alert.closed_at is not None:
        raise AlertClosedError(f"state must be open or acknowledged, got {alert.state}")


async def _announce_change(
    session: AsyncSession, alert: SosAlert, *, now: datetime, push_kind: pushes.PushKind | None = None
) -> SosAlertResponse:
    """Send the alert to all who may see it. `push_kind` is given when the alert opens or closes."""
    alert.version += 1
    alert.updated_at = now
    await session.flush()
    response = sos_visibility.describe_alert(alert, now=now)
    viewer_ids = await sos_visibility.list_viewer_ids(session, alert=alert)
    _queue_state_event(session, response, viewer_ids)
    if push_kind:
        # The sender made every change but the resolution, and must learn of that one too.
        is_resolved = alert.state is SosState.RESOLVED
        await pushes.discard_pushes(session, subject_id=alert.id)
        await pushes.queue_push(
            session,
            push_kind,
            org_id=alert.org_id,
            sender_id=alert.user_id,
            subject_id=alert.id,
            user_ids=[user_id for user_id in viewer_ids if is_resolved or user_id != alert.user_id],
            text_key=f"sos{alert.state.title()}",
            text_values={"organisation": alert.organisation.name},
            now=now,
        )
        # SOS audio is allowed only on the channels of active alerts.
        queue_event(session, AccessChanged(alert.org_id))
    return response


def _queue_state_event(session: AsyncSession, alert: SosAlertResponse, user_ids: list[str]) -> None:
    event = SosStateEvent(alert=alert).model_dump(mode="json")
    queue_event(session, ClientEvent(event, user_ids=tuple(user_ids)))
