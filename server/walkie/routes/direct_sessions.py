from fastapi import APIRouter

from walkie.routes.dependencies import ActiveMembership, CurrentUser, DatabaseSession, Now, PathId
from walkie.schemas.base import ItemList
from walkie.schemas.direct_sessions import DirectSessionCreate, DirectSessionList, DirectSessionResponse
from walkie.schemas.transmissions import TransmissionResponse
from walkie.services import direct_sessions, transmissions

router = APIRouter(tags=["direct sessions"])


@router.get("/orgs/{org_id}/direct-sessions")
async def list_direct_sessions(membership: ActiveMembership, session: DatabaseSession) -> DirectSessionList:
    return await direct_sessions.list_recent_sessions(session, membership=membership)


@router.post("/orgs/{org_id}/direct-sessions", status_code=201)
async def start_direct_session(
    body: DirectSessionCreate, membership: ActiveMembership, session: DatabaseSession, now: Now
) -> DirectSessionResponse:
    return DirectSessionResponse.model_validate(
        await direct_sessions.start_session(
            session, membership=membership, callee_id=body.user_id, kind=body.kind, now=now
        )
    )


@router.post("/orgs/{org_id}/direct-sessions/seen", status_code=204)
async def mark_direct_sessions_seen(membership: ActiveMembership, session: DatabaseSession) -> None:
    await direct_sessions.mark_sessions_seen(session, membership=membership)


@router.get("/direct-sessions/{direct_id}")
async def get_direct_session(
    direct_id: PathId, user: CurrentUser, session: DatabaseSession
) -> DirectSessionResponse:
    return DirectSessionResponse.model_validate(
        await direct_sessions.get_session(session, direct_id=direct_id, user_id=user.id)
    )


@router.post("/direct-sessions/{direct_id}/accept")
async def accept_direct_session(
    direct_id: PathId, user: CurrentUser, session: DatabaseSession, now: Now
) -> DirectSessionResponse:
    return DirectSessionResponse.model_validate(
        await direct_sessions.accept_session(session, direct_id=direct_id, user_id=user.id, now=now)
    )


@router.post("/direct-sessions/{direct_id}/decline")
async def decline_direct_session(
    direct_id: PathId, user: CurrentUser, session: DatabaseSession, now: Now
) -> DirectSessionResponse:
    return DirectSessionResponse.model_validate(
        await direct_sessions.decline_session(session, direct_id=direct_id, user_id=user.id, now=now)
    )


@router.post("/direct-sessions/{direct_id}/end")
async def end_direct_session(
    direct_id: PathId, user: CurrentUser, session: DatabaseSession, now: Now
) -> DirectSessionResponse:
    return DirectSessionResponse.model_validate(
        await direct_sessions.end_session(session, direct_id=direct_id, user_id=user.id, now=now)
    )


@router.get("/direct-sessions/{direct_id}/transmissions")
async def list_direct_transmissions(
    direct_id: PathId, user: CurrentUser, session: DatabaseSession
) -> ItemList[TransmissionResponse]:
    direct_session = await direct_sessions.get_session(session, direct_id=direct_id, user_id=user.id)
    rows = await transmissions.list_direct_transmissions(session, direct_id=direct_session.id)
    return ItemList(items=[TransmissionResponse.model_validate(row) for row in rows])
