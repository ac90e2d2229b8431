"""Look-ups and locks that other services scope their queries with."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.errors import MemberNotFoundError, NotAMemberError
from walkie.models import Membership, MembershipStatus, Organisation
from walkie.services.events import AccessChanged, queue_event, queue_resource_change

ACTIVE_MEMBERSHIPS = select(Membership).where(Membership.status == MembershipStatus.ACTIVE)


async def find_active_membership(session: AsyncSession, *, org_id: str, user_id: str) -> Membership | None:
    query = ACTIVE_MEMBERSHIPS.where(Membership.org_id == org_id, Membership.user_id == user_id)
    return await session.scalar(query.execution_options(populate_existing=True))


async def get_active_membership(session: AsyncSession, *, org_id: str, user_id: str) -> Membership:
    """Return the caller's membership. The error is the same whether or not the organisation exists."""
    membership = await find_active_membership(session, org_id=org_id, user_id=user_id)
    if membership is None:
        raise NotAMemberError(f"user {user_id} is not a member of organisation {org_id}")
    return membership


async def get_target_membership(session: AsyncSession, *, org_id: str, user_id: str) -> Membership:
    """Return the membership of the user that a request acts on."""
    membership = await find_active_membership(session, org_id=org_id, user_id=user_id)
    if membership is None:
        raise MemberNotFoundError(f"organisation {org_id} has no member {user_id}")
    return membership


async def list_active_memberships(session: AsyncSession, *, org_id: str) -> Sequence[Membership]:
    return (await session.scalars(ACTIVE_MEMBERSHIPS.where(Membership.org_id == org_id))).all()


async def list_user_memberships(session: AsyncSession, *, user_id: str) -> Sequence[Membership]:
    query = ACTIVE_MEMBERSHIPS.where(Membership.user_id == user_id).order_by(
        Membership.joined_at, Membership.org_id
    )
    return (await session.scalars(query.execution_options(populate_existing=True))).all()


async def count_active_memberships(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    return (await session.scalars(ACTIVE_MEMBERSHIPS.with_only_columns(func.count()).where(condition))).one()


async def have_common_organisation(session: AsyncSession, first_user_id: str, second_user_id: str) -> bool:
    org_ids = ACTIVE_MEMBERSHIPS.with_only_columns(Membership.org_id)
    common_org_ids = org_ids.where(Membership.user_id == first_user_id).intersect(
        org_ids.where(Membership.user_id == second_user_id)
    )
    return await session.scalar(common_org_ids.limit(1)) is not None


async def lock_organisation(session: AsyncSession, *, org_id: str) -> None:
    """Serialise changes to the organisation until the transaction ends. Take any user lock first."""
    await session.execute(
        select(Organisation.id).where(Organisation.id == org_id).with_for_update(key_share=True)
    )


async def lock_membership(session: AsyncSession, *, org_id: str, user_id: str) -> Membership:
    """Return the caller's membership, which cannot change until the transaction ends."""
    await lock_organisation(session, org_id=org_id)
    return await get_active_membership(session, org_id=org_id, user_id=user_id)


def queue_membership_change(session: AsyncSession, *, org_id: str, user_id: str) -> None:
    """Announce that the user has joined, left or changed role."""
    queue_event(session, AccessChanged(org_id))
    queue_resource_change(session, "members", "organisations", "channels", org_id=org_id)
    # The user's devices may be connected to another organisation.
    queue_resource_change(session, "organisations", user_ids=(user_id,))
