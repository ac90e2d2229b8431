from fastapi import APIRouter

from walkie.routes.dependencies import ActiveMembership, CurrentUser, DatabaseSession, Now, PathId, Presence
from walkie.schemas.base import ItemList
from walkie.schemas.sos import SosAlertCreate, SosAlertResponse, SosAlertUpdate
from walkie.services import sos_alerts, sos_visibility

router = APIRouter(tags=["sos alerts"])


@router.get("/me/sos-alerts")
async def list_active_sos_alerts(
    user: CurrentUser, session: DatabaseSession, now: Now
) -> ItemList[SosAlertResponse]:
    alerts = await sos_visibility.list_active_alerts(session, user_id=user.id)
    return ItemList(items=[sos_visibility.describe_alert(alert, now=now) for alert in alerts])


@router.get("/orgs/{org_id}/sos-alerts")
async def list_sos_alerts(
    membership: ActiveMembership, session: DatabaseSession, now: Now
) -> ItemList[SosAlertResponse]:
    alerts = await sos_visibility.list_inbox_alerts(session, membership=membership)
    return ItemList(items=[sos_visibility.describe_alert(alert, now=now) for alert in alerts])


@router.post("/orgs/{org_id}/sos-alerts", status_code=201)
async def create_sos_alert(
    body: SosAlertCreate, membership: ActiveMembership, session: DatabaseSession, presence: Presence, now: Now
) -> SosAlertResponse:
    return await sos_alerts.create_alert(session, presence, membership=membership, body=body, now=now)


@router.get("/orgs/{org_id}/sos-alerts/{alert_id}")
async def get_sos_alert(
    alert_id: PathId, membership: ActiveMembership, session: DatabaseSession, now: Now
) -> SosAlertResponse:
    return await sos_alerts.get_alert(session, membership=membership, alert_id=alert_id, now=now)


@router.patch("/orgs/{org_id}/sos-alerts/{alert_id}")
async def update_sos_alert(
    alert_id: PathId, body: SosAlertUpdate, membership: ActiveMembership, session: DatabaseSession, now: Now
) -> SosAlertResponse:
    return await sos_alerts.update_alert(
        session, membership=membership, alert_id=alert_id, body=body, now=now
    )


@router.post("/orgs/{org_id}/sos-alerts/{alert_id}/cancel")
async def cancel_sos_alert(
    alert_id: PathId, membership: ActiveMembership, session: DatabaseSession, now: Now
) -> SosAlertResponse:
    return await sos_alerts.cancel_alert(session, membership=membership, alert_id=alert_id, now=now)


@router.post("/orgs/{org_id}/sos-alerts/{alert_id}/acknowledge")
async def acknowledge_sos_alert(
    alert_id: PathId, membership: ActiveMembership, session: DatabaseSession, now: Now
) -> SosAlertResponse:
    return await sos_alerts.acknowledge_alert(session, membership=membership, alert_id=alert_id, now=now)


@router.post("/orgs/{org_id}/sos-alerts/{alert_id}/resolve")
async def resolve_sos_alert(
    alert_id: PathId, membership: ActiveMembership, session: DatabaseSession, now: Now
) -> SosAlertResponse:
    return await sos_alerts.resolve_alert(session, membership=membership, alert_id=alert_id, now=now)
