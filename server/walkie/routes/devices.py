from fastapi import APIRouter

from walkie.routes.dependencies import CurrentSession, DatabaseSession, Now
from walkie.schemas.devices import DeviceRegistration
from walkie.services import devices

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=204)
async def register_device(
    body: DeviceRegistration, user_session: CurrentSession, session: DatabaseSession, now: Now
) -> None:
    await devices.register_device(
        session, user_session=user_session, token=body.token, platform=body.platform, now=now
    )
