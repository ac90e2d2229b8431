"""Short-lived rows of a sign-in in progress."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from walkie.models.base import Base


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthorizationRequest(Base):
    """An OpenID Connect flow that is waiting for the provider's callback."""

    __tablename__ = "authorization_requests"

    state: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[str]
    nonce: Mapped[str]
    # PKCE between this server and the provider.
    code_verifier: Mapped[str]
    # PKCE between the app and this server.
    app_code_challenge: Mapped[str]
    app_redirect_uri: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class ExchangeCode(Base):
    """A finished OpenID Connect flow that is waiting for the app to present its code verifier."""

    __tablename__ = "exchange_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[str]
    app_code_challenge: Mapped[str]
    issuer: Mapped[str]
    subject: Mapped[str]
    email: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
