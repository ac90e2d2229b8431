"""OpenID Connect sign-in on behalf of the app.

The redirect back to the app carries a one-time exchange code, never a session token. The code is
useless without the verifier whose hash the app sent at the start, so intercepting it gains nothing.
"""

import base64
import hashlib
import secrets
from urllib.parse import urlencode

import structlog
from sqlalchemy import delete

from walkie import limits
from walkie.adapters.oidc_client import IdentityProviderError, OidcClient
from walkie.adapters.sign_in_provider import VerifiedIdentity
from walkie.context import AppContext
from walkie.errors import DomainError, InvalidFieldError, NotFoundError
from walkie.models import AuthorizationRequest, ExchangeCode
from walkie.schemas.auth import SignInRequest
from walkie.settings import Settings

APP_CALLBACK_PATH = "sign-in-callback"
CANCELLATION_ERRORS = {"access_denied", "user_cancelled_authorize"}

logger = structlog.get_logger()


class ProviderNotFoundError(NotFoundError):
    code = "provider_not_found"


class InvalidExchangeCodeError(DomainError):
    status_code = 400
    code = "sign_in_failed"


async def start_authorization(
    context: AppContext, *, provider_id: str, redirect_uri: str, code_challenge: str, client_address: str
) -> str:
    """Return the provider's URL that the app opens in a browser."""
    client = _get_client(context, provider_id)
    if redirect_uri not in _list_redirect_uris(context.settings):
        raise InvalidFieldError("redirectUri", f"is not an allowed redirect target, got {redirect_uri!r}")
    await context.rate_limiter.count_request(limits.SIGN_IN_ATTEMPTS_PER_ADDRESS, client_address)
    authorization = await client.create_authorization(callback_url=_get_callback_url(context, provider_id))
    async with context.database.begin() as session:
        session.add(
            AuthorizationRequest(
                state=authorization.state,
                provider=provider_id,
                nonce=authorization.nonce,
                code_verifier=authorization.code_verifier,
                app_code_challenge=code_challenge,
                app_redirect_uri=redirect_uri,
                expires_at=context.clock.get_time() + limits.AUTHORIZATION_REQUEST_LIFETIME,
            )
        )
    return authorization.url


async def finish_authorization(
    context: AppContext, *, provider_id: str, state: str, code: str | None, error: str | None
) -> str | None:
    """Return the app's URL with `code` or `error`, or None when `state` names no request."""
    client = _get_client(context, provider_id)
    async with context.database.begin() as session:
        request = await session.scalar(
            delete(AuthorizationRequest)
            .where(AuthorizationRequest.state == state, AuthorizationRequest.provider == provider_id)
            .returning(AuthorizationRequest)
        )
    if request is None:
        return None
    if error in CANCELLATION_ERRORS:
        result = {"error": "sign_in_cancelled"}
    elif code is None or request.expires_at <= context.clock.get_time():
        result = {"error": InvalidExchangeCodeError.code}
    else:
        try:
            result = {"code": await _create_exchange_code(context, client, request, code)}
        except IdentityProviderError as provider_error:
            logger.warning("sign-in failed", provider=provider_id, reason=provider_error.message)
            result = {"error": provider_error.code}
    return f"{request.app_redirect_uri}?{urlencode(result)}"


async def redeem_exchange_code(
    context: AppContext, *, provider_id: str, credentials: SignInRequest
) -> VerifiedIdentity:
    if credentials.code is None:
        raise InvalidFieldError("code", "is required")
    if credentials.code_verifier is None:
        raise InvalidFieldError("codeVerifier", "is required")
    async with context.database.begin() as session:
        exchange = await session.scalar(
            delete(ExchangeCode)
            .where(
                ExchangeCode.code_hash == _hash_secret(credentials.code),
                ExchangeCode.app_code_challenge == _hash_secret(credentials.code_verifier),
                ExchangeCode.provider == provider_id,
                ExchangeCode.expires_at > context.clock.get_time(),
            )
            .returning(ExchangeCode)
        )
    if exchange is None:
        raise InvalidExchangeCodeError("code is unknown, expired or used, or codeVerifier does not match it")
    return VerifiedIdentity(exchange.issuer, exchange.subject, exchange.email)


async def _create_exchange_code(
    context: AppContext, client: OidcClient, request: AuthorizationRequest, provider_code: str
) -> str:
    identity = await client.fetch_identity(
        code=provider_code,
        callback_url=_get_callback_url(context, request.provider),
        code_verifier=request.code_verifier,
        nonce=request.nonce,
    )
    code = secrets.token_urlsafe(32)
    async with context.database.begin() as session:
        session.add(
            ExchangeCode(
                code_hash=_hash_secret(code),
                provider=request.provider,
                app_code_challenge=request.app_code_challenge,
                issuer=identity.issuer,
                subject=identity.subject,
                email=identity.email,
                expires_at=context.clock.get_time() + limits.EXCHANGE_CODE_LIFETIME,
            )
        )
    return code


def _get_client(context: AppContext, provider_id: str) -> OidcClient:
    client = context.adapters.oidc_clients.get(provider_id)
    if client is None:
        raise ProviderNotFoundError(f"provider {provider_id} is not a configured OpenID Connect provider")
    return client


def _get_callback_url(context: AppContext, provider_id: str) -> str:
    return f"{context.settings.public_url}/auth/{provider_id}/callback"


def _list_redirect_uris(settings: Settings) -> list[str]:
    web_uris = [f"{url}/{APP_CALLBACK_PATH}" for url in (settings.web_url, *settings.web_origins)]
    return [f"{settings.app_scheme}://{APP_CALLBACK_PATH}", *web_uris]


def _hash_secret(secret: str) -> str:
    """Return the S256 transform of RFC 7636."""
    return base64.urlsafe_b64encode(hashlib.sha256(secret.encode()).digest()).rstrip(b"=").decode()
