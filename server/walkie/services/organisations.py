"""Functions that change an organisation take a locked membership (see `memberships.lock_membership`)."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.models import Membership, Organisation, Plan, Role, User
from walkie.schemas.organisations import OrganisationResponse
from walkie.services import direct_sessions, memberships, permissions, plans, quotas
from walkie.services.events import AccessChanged, queue_event, queue_resource_change


async def describe_organisation(session: AsyncSession, *, membership: Membership) -> OrganisationResponse:
    organisation = membership.organisation
    member_count = await memberships.count_active_memberships(session, Membership.org_id == organisation.id)
    return OrganisationResponse(
        id=organisation.id,
        name=organisation.name,
        plan=organisation.plan,
        owner_id=organisation.owner_id,
        created_at=organisation.created_at,
        role=membership.role,
        member_count=member_count,
    )


async def list_organisations(session: AsyncSession, *, user_id: str) -> list[OrganisationResponse]:
    return [
        await describe_organisation(session, membership=membership)
        for membership in await memberships.list_user_memberships(session, user_id=user_id)
    ]


async def create_organisation(
    session: AsyncSession, *, user: User, name: str, now: datetime
) -> OrganisationResponse:
    await quotas.require_organisation_quota(session, user_id=user.id)
    organisation = Organisation(name=name, owner_id=user.id, created_at=now)
    membership = Membership(organisation=organisation, user=user, role=Role.OWNER, joined_at=now)
    session.add(membership)
    await session.flush()
    queue_resource_change(session, "organisations", user_ids=(user.id,))
    return await describe_organisation(session, membership=membership)


async def update_organisation(
    session: AsyncSession, *, membership: Membership, name: str | None, plan: Plan | None, now: datetime
) -> OrganisationResponse:
    permissions.require_owner(membership)
    if name is not None:
        membership.organisation.name = name
    if plan is not None:
        membership.organisation.plan = plan
        queue_event(session, AccessChanged(membership.org_id))
        if not plans.is_premium(membership.organisation):
            await direct_sessions.close_admin_calls(session, org_id=membership.org_id, now=now)
    queue_resource_change(session, "organisations", org_id=membership.org_id)
    return await describe_organisation(session, membership=membership)


async def transfer_ownership(
    session: AsyncSession, *, membership: Membership, new_owner_id: str
) -> OrganisationResponse:
    """Make another member the owner. The previous owner becomes a supervisor."""
    permissions.require_owner(membership)
    target = await memberships.get_target_membership(session, org_id=membership.org_id, user_id=new_owner_id)
    membership.role = Role.SUPERVISOR
    # The unique index allows only one owner at any moment.
    await session.flush()
    target.role = Role.OWNER
    membership.organisation.owner_id = new_owner_id
    memberships.queue_membership_change(session, org_id=membership.org_id, user_id=new_owner_id)
    return await describe_organisation(session, membership=membership)


async def delete_organisation(session: AsyncSession, *, membership: Membership) -> None:
    permissions.require_owner(membership)
    members = await memberships.list_active_memberships(session, org_id=membership.org_id)
    await session.execute(delete(Organisation).where(Organisation.id == membership.org_id))
    queue_resource_change(session, "organisations", user_ids=tuple(member.user_id for member in members))
    queue_event(session, AccessChanged(membership.org_id))
