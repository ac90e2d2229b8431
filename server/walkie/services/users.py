from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.adapters.sign_in_provider import VerifiedIdentity
from walkie.errors import InvalidSessionError
from walkie.models import Identity, User
from walkie.services import memberships
from walkie.services.events import queue_resource_change


async def lock_user(session: AsyncSession, *, user_id: str) -> User:
    """Return the user, who cannot be changed or deleted by another transaction until this one ends."""
    user = await session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None or user.deletion_requested_at is not None:
        raise InvalidSessionError(f"account {user_id} has been deleted")
    return user


async def get_or_create_user(
    session: AsyncSession, *, identity: VerifiedIdentity, language: str, now: datetime
) -> User:
    """Return the user of `identity`. A new identity joins the account that has its verified email."""
    # Serialises concurrent first sign-ins of one identity, which has no row to lock yet.
    lock_id = func.hashtextextended(f"{identity.issuer} {identity.subject}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    user = await session.scalar(
        select(User)
        .join(Identity)
        .where(Identity.issuer == identity.issuer, Identity.subject == identity.subject)
        .with_for_update(of=User, key_share=True)
    )
    if user is None:
        user = (
            await session.scalars(
                insert(User)
                .values(email=identity.email, language=language, created_at=now)
                # DO NOTHING would return no row for an existing address.
                .on_conflict_do_update(index_elements=[User.email], set_={"language": User.language})
                .returning(User)
            )
        ).one()
        session.add(Identity(issuer=identity.issuer, subject=identity.subject, user_id=user.id))
    return user


async def update_profile(
    session: AsyncSession, *, user: User, display_name: str, callsign: str | None
) -> None:
    user.display_name = display_name
    user.callsign = callsign
    await queue_profile_change(session, user_id=user.id)


async def queue_profile_change(session: AsyncSession, *, user_id: str) -> None:
    queue_resource_change(session, "me", user_ids=(user_id,))
    for membership in await memberships.list_user_memberships(session, user_id=user_id):
        queue_resource_change(session, "members", org_id=membership.org_id)
