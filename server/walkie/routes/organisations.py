from fastapi import APIRouter

from walkie.routes.dependencies import (
    ActiveMembership,
    CurrentUser,
    DatabaseSession,
    LockedMembership,
    LockedUser,
    Now,
)
from walkie.schemas.base import ItemList
from walkie.schemas.organisations import (
    OrganisationCreate,
    OrganisationResponse,
    OrganisationUpdate,
    OwnershipTransfer,
)
from walkie.services import organisations

router = APIRouter(tags=["organisations"])


@router.get("/orgs")
async def list_organisations(user: CurrentUser, session: DatabaseSession) -> ItemList[OrganisationResponse]:
    return ItemList(items=await organisations.list_organisations(session, user_id=user.id))


@router.post("/orgs", status_code=201)
async def create_organisation(
    body: OrganisationCreate, user: LockedUser, session: DatabaseSession, now: Now
) -> OrganisationResponse:
    return await organisations.create_organisation(session, user=user, name=body.name, now=now)


@router.get("/orgs/{org_id}")
async def get_organisation(membership: ActiveMembership, session: DatabaseSession) -> OrganisationResponse:
    return await organisations.describe_organisation(session, membership=membership)


@router.patch("/orgs/{org_id}")
async def update_organisation(
    body: OrganisationUpdate, membership: LockedMembership, session: DatabaseSession, now: Now
) -> OrganisationResponse:
    return await organisations.update_organisation(
        session, membership=membership, name=body.name, plan=body.plan, now=now
    )


@router.post("/orgs/{org_id}/transfer")
async def transfer_ownership(
    body: OwnershipTransfer, membership: LockedMembership, session: DatabaseSession
) -> OrganisationResponse:
    return await organisations.transfer_ownership(session, membership=membership, new_owner_id=body.user_id)


@router.delete("/orgs/{org_id}", status_code=204)
async def delete_organisation(membership: LockedMembership, session: DatabaseSession) -> None:
    await organisations.delete_organisation(session, membership=membership)
