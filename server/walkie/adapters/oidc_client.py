"""The authorization code flow with PKCE and a nonce, against one OpenID Connect issuer."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth
from joserfc.errors import JoseError

from walkie.adapters.sign_in_provider import VerifiedIdentity
from walkie.errors import DomainError
from walkie.schemas.text import normalise_email

REQUEST_TIMEOUT_S = 10


class IdentityProviderError(DomainError):
    status_code = 502
    code = "identity_provider_failed"


@dataclass(frozen=True, kw_only=True)
class OidcConfig:
    display_name: str
    issuer: str
    client_id: str
    get_client_secret: Callable[[], str]
    # Other spellings of `issuer` that the provider puts in its ID tokens.
    issuer_aliases: tuple[str, ...] = ()
    token_endpoint_auth_method: str = "client_secret_basic"
    authorization_parameters: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Authorization:
    url: str
    state: str
    nonce: str
    code_verifier: str


class OidcClient:
    def __init__(self, config: OidcConfig) -> None:
        self.config = config
        self._client = OAuth().register(
            "provider",
            client_id=config.client_id,
            server_metadata_url=f"{config.issuer}/.well-known/openid-configuration",
            authorize_params=dict(config.authorization_parameters),
            client_kwargs={
                "scope": "openid email",
                "code_challenge_method": "S256",
                "token_endpoint_auth_method": config.token_endpoint_auth_method,
                "timeout": REQUEST_TIMEOUT_S,
            },
        )

    async def create_authorization(self, *, callback_url: str) -> Authorization:
        with self._translate_errors():
            result = await self._client.create_authorization_url(callback_url)
        # Authlib writes the space between scopes as "+", and Apple requires percent-encoding.
        url = result["url"].replace("+", "%20")
        return Authorization(url, result["state"], result["nonce"], result["code_verifier"])

    async def fetch_identity(
        self, *, code: str, callback_url: str, code_verifier: str, nonce: str
    ) -> VerifiedIdentity:
        """Exchange `code`, and verify the ID token's signature, issuer, audience, expiry and nonce."""
        with self._translate_errors():
            metadata = await self._client.load_server_metadata()
            self._client.client_secret = self.config.get_client_secret()
            token = await self._client.fetch_access_token(
                callback_url, code=code, code_verifier=code_verifier
            )
            claims_options = {
                "iss": {"essential": True, "values": [metadata["issuer"], *self.config.issuer_aliases]},
                "aud": {"essential": True, "value": self.config.client_id},
            }
            claims = await self._client.parse_id_token(token, nonce, claims_options)
        return VerifiedIdentity(metadata["issuer"], str(claims["sub"]), get_verified_email(claims))

    @contextmanager
    def _translate_errors(self) -> Iterator[None]:
        try:
            yield
        # Authlib raises KeyError and ValueError for a response with a missing field or without JSON.
        except (AuthlibBaseError, JoseError, httpx2.HTTPError, KeyError, ValueError) as error:
            raise IdentityProviderError(f"issuer {self.config.issuer} failed: {error!r}") from error


def get_verified_email(claims: Mapping[str, Any]) -> str | None:
    # Apple sends the flag as a boolean or as a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    try:
        return normalise_email(claims.get("email") or "")
    except ValueError:
        return None
