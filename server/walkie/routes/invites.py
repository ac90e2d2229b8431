from fastapi import APIRouter

from walkie.routes.dependencies import (
    ActiveMembership,
    ClientAddress,
    Context,
    CurrentUser,
    DatabaseSession,
    LockedUser,
    Now,
)
from walkie.schemas.base import ItemList
from walkie.schemas.invites import InviteCreate, InvitePreview, InviteRedemption, InviteResponse
from walkie.schemas.organisations import OrganisationResponse
from walkie.schemas.text import TypedCode
from walkie.services import invites

router = APIRouter(tags=["invites"])


@router.post("/invites", status_code=201)
async def create_invite(
    body: InviteCreate,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    client_address: ClientAddress,
) -> InviteResponse:
    return await invites.create_invite(
        session, context, user_id=user.id, request=body, client_address=client_address
    )


@router.get("/orgs/{org_id}/invites")
async def list_invites(
    membership: ActiveMembership, session: DatabaseSession, context: Context, now: Now
) -> ItemList[InviteResponse]:
    return ItemList(
        items=await invites.list_invites(session, context.settings, membership=membership, now=now)
    )


@router.get("/invites/{code}")
async def preview_invite(
    code: TypedCode,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    client_address: ClientAddress,
) -> InvitePreview:
    return await invites.preview_invite(
        session, context, user_id=user.id, code=code, client_address=client_address
    )


@router.delete("/invites/{code}", status_code=204)
async def revoke_invite(code: TypedCode, user: CurrentUser, session: DatabaseSession) -> None:
    await invites.revoke_invite(session, user_id=user.id, code=code)


@router.post("/orgs/join")
async def join_organisation(
    body: InviteRedemption,
    user: LockedUser,
    session: DatabaseSession,
    context: Context,
    client_address: ClientAddress,
) -> OrganisationResponse:
    return await invites.redeem_invite(
        session, context, user_id=user.id, code=body.code, client_address=client_address
    )
