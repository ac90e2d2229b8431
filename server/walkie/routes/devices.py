from fastapi import APIRouter

from walkie.routes.dependencies import CurrentSession, DatabaseSession, Now
from walkie.schemas.devices import DeviceRegistration, PushReceipt
from walkie.services import devices, pushes

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=204)
async def register_device(
    body: DeviceRegistration, user_session: CurrentSession, session: DatabaseSession, now: Now
) -> None:
    await devices.register_device(
        session, user_session=user_session, token=body.token, platform=body.platform, now=now
    )


@router.post("/push-receipts", status_code=204)
async def record_push_receipt(
    body: PushReceipt, user_session: CurrentSession, session: DatabaseSession
) -> None:
    await pushes.record_receipt(
        session, user_session=user_session, push_type=body.type, subject_id=body.session_id
    )
