"""How many rows an organisation or a user may have. The caller has locked that organisation or user."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.errors import DomainError
from walkie.models import Channel, Membership
from walkie.services import memberships


class ChannelLimitError(DomainError):
    status_code = 409
    code = "channel_limit_reached"


class MemberLimitError(DomainError):
    status_code = 409
    code = "member_limit_reached"


class OrganisationLimitError(DomainError):
    status_code = 409
    code = "organisation_limit_reached"


async def require_channel_quota(session: AsyncSession, *, org_id: str) -> None:
    channel_count = (await session.scalars(select(func.count()).where(Channel.org_id == org_id))).one()
    if channel_count >= limits.ORGANISATION_MAX_CHANNELS:
        raise ChannelLimitError(
            f"organisation {org_id} may have at most {limits.ORGANISATION_MAX_CHANNELS} channels"
        )


async def require_member_quota(session: AsyncSession, *, org_id: str) -> None:
    member_count = await memberships.count_active_memberships(session, Membership.org_id == org_id)
    if member_count >= limits.ORGANISATION_MAX_MEMBERS:
        raise MemberLimitError(
            f"organisation {org_id} may have at most {limits.ORGANISATION_MAX_MEMBERS} members"
        )


async def require_organisation_quota(session: AsyncSession, *, user_id: str) -> None:
    organisation_count = await memberships.count_active_memberships(session, Membership.user_id == user_id)
    if organisation_count >= limits.USER_MAX_ORGANISATIONS:
        raise OrganisationLimitError(
            f"user {user_id} may belong to at most {limits.USER_MAX_ORGANISATIONS} organisations"
        )
