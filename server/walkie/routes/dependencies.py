from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Path
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from walkie.context import AppContext
from walkie.errors import InvalidSessionError
from walkie.models import Membership, User, UserSession
from walkie.schemas.base import IDENTIFIER_PATTERN
from walkie.services import channel_access, memberships, sessions, users
from walkie.services.channel_access import MemberChannel
from walkie.services.client_addresses import get_address_key
from walkie.services.presence import PresenceReader

PathId = Annotated[str, Path(pattern=IDENTIFIER_PATTERN)]


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def begin_transaction(context: Context) -> AsyncIterator[AsyncSession]:
    async with context.database.begin() as session:
        yield session


async def get_time(context: Context) -> datetime:
    return context.clock.get_time()


async def get_presence(context: Context) -> PresenceReader:
    return context.presence


async def get_client_address(connection: HTTPConnection) -> str:
    return get_address_key(connection.client.host if connection.client else "")


# The "function" scope commits before the response is sent, so a client always reads its own writes.
DatabaseSession = Annotated[AsyncSession, Depends(begin_transaction, scope="function")]
Now = Annotated[datetime, Depends(get_time)]
Presence = Annotated[PresenceReader, Depends(get_presence)]
ClientAddress = Annotated[str, Depends(get_client_address)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_session(
    credentials: BearerCredentials, session: DatabaseSession, context: Context, now: Now
) -> UserSession:
    if credentials is None:
        raise InvalidSessionError("Authorization header must hold a bearer token")
    return await sessions.authenticate_token(
        session, token=credentials.credentials, secret=context.settings.session_secret, now=now
    )


CurrentSession = Annotated[UserSession, Depends(get_current_session)]


async def get_current_user(user_session: CurrentSession) -> User:
    return user_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_locked_user(user: CurrentUser, session: DatabaseSession) -> User:
    return await users.lock_user(session, user_id=user.id)


async def get_active_membership(org_id: PathId, user: CurrentUser, session: DatabaseSession) -> Membership:
    return await memberships.get_active_membership(session, org_id=org_id, user_id=user.id)


async def get_locked_membership(org_id: PathId, user: CurrentUser, session: DatabaseSession) -> Membership:
    return await memberships.lock_membership(session, org_id=org_id, user_id=user.id)


async def get_accessible_channel(
    channel_id: PathId, user: CurrentUser, session: DatabaseSession
) -> MemberChannel:
    return await channel_access.get_accessible_channel(session, channel_id=channel_id, user_id=user.id)


async def get_locked_channel(
    channel_id: PathId, user: CurrentUser, session: DatabaseSession
) -> MemberChannel:
    access = await get_accessible_channel(channel_id, user, session)
    await memberships.lock_organisation(session, org_id=access.channel.org_id)
    return await get_accessible_channel(channel_id, user, session)


ActiveMembership = Annotated[Membership, Depends(get_active_membership)]
AccessibleChannel = Annotated[MemberChannel, Depends(get_accessible_channel)]
# For requests that write: the caller's account or rights cannot change until the transaction ends.
LockedUser = Annotated[User, Depends(get_locked_user)]
LockedMembership = Annotated[Membership, Depends(get_locked_membership)]
LockedChannel = Annotated[MemberChannel, Depends(get_locked_channel)]
