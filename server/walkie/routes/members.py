from fastapi import APIRouter

from walkie.routes.dependencies import (
    ActiveMembership,
    DatabaseSession,
    LockedMembership,
    Now,
    PathId,
    Presence,
)
from walkie.schemas.base import ItemList
from walkie.schemas.members import MemberResponse, MemberUpdate
from walkie.services import members

router = APIRouter(tags=["members"])


@router.get("/orgs/{org_id}/members")
async def list_members(
    membership: ActiveMembership, session: DatabaseSession, presence: Presence
) -> ItemList[MemberResponse]:
    return ItemList(items=await members.list_members(session, presence, org_id=membership.org_id))


@router.patch("/orgs/{org_id}/members/{user_id}")
async def change_role(
    user_id: PathId,
    body: MemberUpdate,
    membership: LockedMembership,
    session: DatabaseSession,
    presence: Presence,
) -> MemberResponse:
    return await members.change_role(
        session, presence, membership=membership, user_id=user_id, role=body.role
    )


@router.delete("/orgs/{org_id}/members/{user_id}", status_code=204)
async def remove_member(
    user_id: PathId, membership: LockedMembership, session: DatabaseSession, now: Now
) -> None:
    """Remove a member. With the caller's own id, leave the organisation."""
    await members.remove_member(session, membership=membership, user_id=user_id, now=now)
