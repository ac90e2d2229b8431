"""Who sees an SOS alert: its sender, the supervisors, and the members of the sender's channel."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.models import ChannelAccess, Membership, SosAlert
from walkie.schemas.sos import SosAlertResponse, SosSender, SosStateEvent
from walkie.services import memberships, permissions


def describe_alert(alert: SosAlert, *, now: datetime) -> SosAlertResponse:
    return SosAlertResponse(
        id=alert.id,
        org_id=alert.org_id,
        organisation_name=alert.organisation.name,
        user_id=alert.user_id,
        sender=SosSender.model_validate(alert.sender),
        channel_key=alert.channel_id,
        channel_name=alert.channel.name if alert.channel else None,
        lat=alert.lat,
        lng=alert.lng,
        accuracy_m=alert.accuracy_m,
        located_at=alert.located_at,
        note=alert.note,
        state=alert.state,
        ack_by=alert.ack_by,
        ack_by_name=alert.acknowledger.display_name if alert.acknowledger else None,
        acknowledged_at=alert.acknowledged_at,
        resolved_by=alert.resolved_by,
        resolved_by_name=alert.resolver.display_name if alert.resolver else None,
        closed_at=alert.closed_at,
        created_at=alert.created_at,
        received_at=alert.received_at,
        cancellable_until=alert.received_at + limits.SOS_CANCEL_WINDOW,
        updated_at=alert.updated_at,
        version=alert.version,
        server_time=now,
    )


async def list_viewer_ids(session: AsyncSession, *, alert: SosAlert) -> list[str]:
    granted_user_ids = set(
        await session.scalars(
            select(ChannelAccess.user_id).where(ChannelAccess.channel_id == alert.channel_id)
        )
    )
    return [
        membership.user_id
        for membership in await memberships.list_active_memberships(session, org_id=alert.org_id)
        if permissions.can_view_alert(
            membership, alert, has_access_row=membership.user_id in granted_user_ids
        )
    ]


async def list_active_alerts(session: AsyncSession, *, user_id: str) -> list[SosAlert]:
    """Return the active alerts that the user may see in any of their organisations, newest first."""
    user_memberships = await memberships.list_user_memberships(session, user_id=user_id)
    memberships_by_org = {membership.org_id: membership for membership in user_memberships}
    has_access_row = (
        select(ChannelAccess)
        .where(ChannelAccess.channel_id == SosAlert.channel_id, ChannelAccess.user_id == user_id)
        .exists()
    )
    rows = await session.execute(
        select(SosAlert, has_access_row)
        .where(SosAlert.org_id.in_(memberships_by_org), SosAlert.closed_at.is_(None))
        .order_by(SosAlert.received_at.desc(), SosAlert.id)
    )
    return [
        alert
        for alert, is_granted in rows
        if permissions.can_view_alert(memberships_by_org[alert.org_id], alert, has_access_row=is_granted)
    ]


async def list_inbox_alerts(session: AsyncSession, *, membership: Membership) -> Sequence[SosAlert]:
    """Return every active alert that the member may see, then the newest closed ones.

    Only supervisors see the closed alerts of others.
    """
    active_alerts = await list_active_alerts(session, user_id=membership.user_id)
    is_readable = true() if permissions.is_supervisor(membership) else SosAlert.user_id == membership.user_id
    closed_alerts = await session.scalars(
        select(SosAlert)
        .where(SosAlert.org_id == membership.org_id, SosAlert.closed_at.is_not(None), is_readable)
        .where(SosAlert.id.not_in([alert.id for alert in active_alerts]))
        .order_by(SosAlert.received_at.desc(), SosAlert.id)
        .limit(limits.SOS_HISTORY_LENGTH)
    )
    return [*(alert for alert in active_alerts if alert.org_id == membership.org_id), *closed_alerts]


async def list_alerted_channel_ids(session: AsyncSession, *, org_id: str) -> list[str | None]:
    return list(
        await session.scalars(
            select(SosAlert.channel_id).where(SosAlert.org_id == org_id, SosAlert.closed_at.is_(None))
        )
    )


async def load_pending_events(session: AsyncSession, *, user_id: str, now: datetime) -> list[SosStateEvent]:
    alerts = await list_active_alerts(session, user_id=user_id)
    return [SosStateEvent(alert=describe_alert(alert, now=now)) for alert in alerts]
