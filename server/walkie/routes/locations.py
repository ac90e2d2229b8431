from typing import Annotated

from fastapi import APIRouter, Depends, Response

from walkie.models import Membership
from walkie.routes.dependencies import (
    ActiveMembership,
    BearerCredentials,
    Context,
    DatabaseSession,
    Now,
    PathId,
    get_active_membership,
    get_current_session,
)
from walkie.schemas.base import ItemList
from walkie.schemas.location import LatestFixList, LocationFixResponse, LocationUpload, LocationUploadResponse
from walkie.services import locations

router = APIRouter(tags=["locations"])


async def get_detached_membership(
    org_id: PathId, credentials: BearerCredentials, context: Context, now: Now
) -> Membership:
    """Authorise in a separate transaction, so that no connection is held while awaiting the writer."""
    async with context.database.begin() as session:
        user_session = await get_current_session(credentials, session, context, now)
        return await get_active_membership(org_id, user_session.user, session)


@router.post("/orgs/{org_id}/locations")
async def upload_locations(
    body: LocationUpload,
    membership: Annotated[Membership, Depends(get_detached_membership)],
    context: Context,
) -> LocationUploadResponse:
    return await context.location_writer.record_upload(
        body, org_id=membership.org_id, user_id=membership.user_id
    )


@router.get("/orgs/{org_id}/locations")
async def list_locations(membership: ActiveMembership, session: DatabaseSession, now: Now) -> LatestFixList:
    return await locations.list_latest_fixes(session, membership=membership, now=now)


@router.get("/orgs/{org_id}/members/{user_id}/trail", response_model=ItemList[LocationFixResponse])
async def get_trail(
    user_id: PathId, membership: ActiveMembership, session: DatabaseSession, now: Now
) -> Response:
    trail = await locations.get_trail_json(session, membership=membership, user_id=user_id, now=now)
    return Response(trail, media_type="application/json")
