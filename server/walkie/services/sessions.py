"""A session token is a JWT that names a stored row, so deleting the row revokes the token."""

from collections.abc import Set
from datetime import datetime
from typing import NamedTuple

import jwt
from pydantic import SecretStr
from sqlalchemy import ARRAY, ColumnElement, Text, any_, delete, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.errors import InvalidSessionError
from walkie.models import UserSession
from walkie.schemas.auth import TokenResponse
from walkie.services.events import SessionsRevoked, queue_event

JWT_ALGORITHM = "HS256"


class TokenClaims(NamedTuple):
    user_id: str
    session_id: str


async def create_session(
    session: AsyncSession, *, user_id: str, secret: SecretStr, now: datetime
) -> TokenResponse:
    user_session = UserSession(user_id=user_id, created_at=now, expires_at=now + limits.SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return _issue_token(user_session, secret=secret, now=now)


async def renew_session(
    session: AsyncSession, *, user_session: UserSession, secret: SecretStr, now: datetime
) -> TokenResponse:
    """Extend the session and issue a new token. Earlier tokens last until their own expiry."""
    await session.execute(
        update(UserSession)
        .where(UserSession.id == user_session.id)
        .values(expires_at=now + limits.SESSION_LIFETIME)
    )
    return _issue_token(user_session, secret=secret, now=now)


def decode_token(token: str, *, secret: SecretStr, now: datetime) -> TokenClaims:
    """Return the claims of a valid token, whose session may still have been revoked."""
    try:
        # PyJWT would compare the time claims with the system clock, not with `now`.
        claims = jwt.decode(
            token,
            secret.get_secret_value(),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "sid", "exp"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError("token is malformed or its signature is invalid") from error
    if claims["exp"] <= now.timestamp():
        raise InvalidSessionError("token has expired")
    return TokenClaims(user_id=claims["sub"], session_id=claims["sid"])


async def authenticate_token(
    session: AsyncSession, *, token: str, secret: SecretStr, now: datetime
) -> UserSession:
    user_session = await session.get(UserSession, decode_token(token, secret=secret, now=now).session_id)
    if user_session is None:
        raise InvalidSessionError("session has been revoked")
    return user_session


async def find_revoked_ids(session: AsyncSession, *, session_ids: Set[str]) -> tuple[str, ...]:
    is_listed = UserSession.id == any_(literal(list(session_ids), ARRAY(Text)))
    return tuple(session_ids - set(await session.scalars(select(UserSession.id).where(is_listed))))


async def revoke_session(session: AsyncSession, *, session_id: str) -> None:
    await _revoke_sessions(session, UserSession.id == session_id)


async def revoke_user_sessions(session: AsyncSession, *, user_id: str) -> None:
    await _revoke_sessions(session, UserSession.user_id == user_id)


async def revoke_expired_sessions(session: AsyncSession, *, now: datetime) -> None:
    await _revoke_sessions(session, UserSession.expires_at <= now)


async def _revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    session_ids = tuple(await session.scalars(delete(UserSession).where(condition).returning(UserSession.id)))
    if session_ids:
        queue_event(session, SessionsRevoked(session_ids))


def _issue_token(user_session: UserSession, *, secret: SecretStr, now: datetime) -> TokenResponse:
    claims = {"sub": user_session.user_id, "sid": user_session.id, "iat": now, "exp": user_session.expires_at}
    token = jwt.encode(claims, secret.get_secret_value(), algorithm=JWT_ALGORITHM)
    return TokenResponse(token=token, expires_at=user_session.expires_at)
