"""Sign-in with a code sent by email."""

import asyncio
import secrets
from datetime import timedelta

from passlib.hash import argon2
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from walkie import limits
from walkie.adapters.sign_in_provider import VerifiedIdentity
from walkie.context import AppContext
from walkie.errors import DomainError, InvalidFieldError
from walkie.models import SignInCode
from walkie.schemas.auth import SignInRequest
from walkie.schemas.text import normalise_code
from walkie.services.translations import translate_text

EMAIL_PROVIDER_ID = "email"

# The default of 64 MiB on four threads would compete with the audio relay when a team signs in at once.
CODE_HASHER = argon2.using(memory_cost=19 * 1024, rounds=2, parallelism=1)


class IncorrectSignInCodeError(DomainError):
    status_code = 400
    code = "sign_in_code_invalid"


class ExpiredSignInCodeError(DomainError):
    status_code = 400
    code = "sign_in_code_expired"


async def send_sign_in_code(
    session: AsyncSession, context: AppContext, *, email: str, language: str, client_address: str
) -> None:
    """Replace any earlier code for `email`. Reads no account, so nothing reveals whether one exists."""
    await context.rate_limiter.count_request(limits.SIGN_IN_CODES_PER_ADDRESS, client_address)
    requester_key = _get_requester_key(email, client_address)
    await context.rate_limiter.count_request(limits.SIGN_IN_CODES_PER_REQUESTER, requester_key)
    await context.rate_limiter.count_request(limits.DAILY_SIGN_IN_CODES_PER_REQUESTER, requester_key)
    # Counted last, so that a requester's refused requests use up nothing of the owner's.
    await context.rate_limiter.count_request(limits.DAILY_SIGN_IN_CODES_PER_EMAIL, email)
    code = str(secrets.randbelow(10**limits.SIGN_IN_CODE_LENGTH)).zfill(limits.SIGN_IN_CODE_LENGTH)
    columns = {
        "code_hash": await asyncio.to_thread(CODE_HASHER.hash, code),
        "attempt_count": 0,
        "expires_at": context.clock.get_time() + limits.SIGN_IN_CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **columns)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=columns)
    )
    context.mailer.queue_mail(
        session,
        recipient=email,
        subject=translate_text(language, "signInCode.subject", code=code),
        template_name="sign-in-code",
        language=language,
        lifetime=limits.SIGN_IN_CODE_LIFETIME,
        values={"code": code, "minutes": limits.SIGN_IN_CODE_LIFETIME // timedelta(minutes=1)},
    )


async def verify_sign_in_code(
    context: AppContext, credentials: SignInRequest, *, client_address: str
) -> VerifiedIdentity:
    email = credentials.email
    code = normalise_code(credentials.code or "")
    if email is None:
        raise InvalidFieldError("email", "is required")
    if len(code) != limits.SIGN_IN_CODE_LENGTH or not code.isdecimal():
        raise InvalidFieldError("code", f"must be {limits.SIGN_IN_CODE_LENGTH} digits")
    requester_key = _get_requester_key(email, client_address)
    await context.rate_limiter.count_request(limits.DAILY_CODE_ATTEMPTS_PER_REQUESTER, requester_key)

    # The attempt commits before the comparison, so that failed and concurrent attempts all count.
    async with context.database.begin() as session:
        code_hash = await session.scalar(
            update(SignInCode)
            .where(
                SignInCode.email == email,
                SignInCode.expires_at > context.clock.get_time(),
                SignInCode.attempt_count < limits.SIGN_IN_CODE_MAX_ATTEMPTS,
            )
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode.code_hash)
        )
    if code_hash is None:
        raise ExpiredSignInCodeError("code has expired, has been used, or has no attempts left")
    if not await asyncio.to_thread(CODE_HASHER.verify, code, code_hash):
        raise IncorrectSignInCodeError("code is incorrect")

    async with context.database.begin() as session:
        deleted_email = await session.scalar(
            delete(SignInCode)
            .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
            .returning(SignInCode.email)
        )
    if deleted_email is None:
        raise ExpiredSignInCodeError("code has been used")
    return VerifiedIdentity(issuer=EMAIL_PROVIDER_ID, subject=email, email=email)


def _get_requester_key(email: str, client_address: str) -> str:
    return f"{client_address} {email}"
