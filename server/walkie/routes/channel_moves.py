from fastapi import APIRouter

from walkie.routes.dependencies import DatabaseSession, LockedMembership, Now, PathId
from walkie.schemas.channel_moves import ChannelMoveCreate
from walkie.services import channel_moves

router = APIRouter(tags=["members"])


@router.post("/orgs/{org_id}/members/{user_id}/move", status_code=204)
async def move_member(
    user_id: PathId, body: ChannelMoveCreate, membership: LockedMembership, session: DatabaseSession, now: Now
) -> None:
    await channel_moves.move_member(
        session, membership=membership, user_id=user_id, channel_id=body.channel_id, now=now
    )
