from dataclasses import dataclass
from typing import Protocol

from walkie.schemas.auth import SignInRequest


@dataclass(frozen=True)
class VerifiedIdentity:
    """Who a provider says the caller is. `email` is set only when the provider has verified it."""

    issuer: str
    subject: str
    email: str | None


class SignInProvider(Protocol):
    """Answers `POST /auth/{provider}`."""

    async def verify_credentials(self, credentials: SignInRequest) -> VerifiedIdentity:
        """Return the caller's identity, or raise a DomainError."""
