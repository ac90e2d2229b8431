from datetime import datetime

import structlog
from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from walkie.adapters.file_storage import FileStorage
from walkie.models import ExchangeCode, Invite, OutgoingMail, SignInCode, User
from walkie.services import members, memberships, photos, sessions

logger = structlog.get_logger()


async def delete_account(session: AsyncSession, storage: FileStorage, *, user: User, now: datetime) -> None:
    """Erase the locked `user`. Foreign keys delete or anonymise every row that refers to them."""
    # A fixed order prevents a deadlock between two deletions.
    org_ids = sorted(
        item.org_id for item in await memberships.list_user_memberships(session, user_id=user.id)
    )
    for org_id in org_ids:
        await memberships.lock_organisation(session, org_id=org_id)
    # Revoked first, so that open sockets are told to sign out, not that a membership has ended.
    await sessions.revoke_user_sessions(session, user_id=user.id)
    for membership in await memberships.list_user_memberships(session, user_id=user.id):
        await members.leave_organisation(session, membership=membership, now=now)
    if user.email is not None:
        await _erase_email_address(session, user.email)
    await session.execute(delete(User).where(User.id == user.id))
    if not await _delete_files(storage, user.id):
        # A row with nothing but the id tells the sweep whose files remain.
        await session.execute(insert(User).values(id=user.id, created_at=now, deletion_requested_at=now))


async def finish_failed_deletions(session: AsyncSession, storage: FileStorage) -> None:
    for user_id in await session.scalars(select(User.id).where(User.deletion_requested_at.is_not(None))):
        if await _delete_files(storage, user_id):
            await session.execute(delete(User).where(User.id == user_id))


async def _erase_email_address(session: AsyncSession, email: str) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.email == email))
    await session.execute(delete(ExchangeCode).where(ExchangeCode.email == email))
    await session.execute(delete(OutgoingMail).where(OutgoingMail.recipient == email))
    await session.execute(update(Invite).where(Invite.email == email).values(email=None))


async def _delete_files(storage: FileStorage, user_id: str) -> bool:
    """Return whether the user's files are gone."""
    try:
        await storage.delete_file(photos.get_photo_key(user_id))
    except OSError:
        logger.exception("file deletion failed", user_id=user_id)
        return False
    return True
