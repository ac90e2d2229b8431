from datetime import datetime
from typing import Literal

from pydantic import Field

from walkie.schemas.base import Identifier, Schema
from walkie.schemas.text import EmailAddress, LanguageTag


class ProviderResponse(Schema):
    id: str
    kind: Literal["email", "oidc"]
    display_name: str


class SignInCodeRequest(Schema):
    email: EmailAddress
    language: LanguageTag = "en"


class AuthorizationCreate(Schema):
    redirect_uri: str = Field(max_length=500, description="Where the app expects `?code=` or `?error=`.")
    code_challenge: str = Field(
        pattern=r"^[A-Za-z0-9_-]{43}$", description="base64url(SHA-256(codeVerifier))."
    )


class AuthorizationResponse(Schema):
    authorization_url: str


class AuthorizationCallback(Schema):
    state: Identifier
    code: str | None = Field(default=None, max_length=4096)
    error: str | None = None


class SignInRequest(Schema):
    """`email` takes `email` and `code`. An OpenID Connect provider takes `code` and `codeVerifier`."""

    email: EmailAddress | None = None
    code: str | None = Field(default=None, max_length=128)
    code_verifier: str | None = Field(default=None, pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    language: LanguageTag = Field(default="en", description="The language of a new account.")


class TokenResponse(Schema):
    token: str
    expires_at: datetime
