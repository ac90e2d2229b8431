"""Domain errors. `code` is the contract with clients; `message` is for developers."""

from typing import ClassVar


class DomainError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.message = message


class InvalidSessionError(DomainError):
    status_code = 401
    code = "session_invalid"


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"


class NotAMemberError(DomainError):
    status_code = 403
    code = "not_a_member"


class PremiumRequiredError(DomainError):
    status_code = 403
    code = "premium_required"


class InvalidInviteError(DomainError):
    status_code = 403
    code = "invite_invalid"


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"


class ChannelNotFoundError(NotFoundError):
    code = "channel_not_found"


class MemberNotFoundError(NotFoundError):
    code = "member_not_found"


class OwnershipTransferRequiredError(DomainError):
    status_code = 409
    code = "ownership_transfer_required"


class InvalidFieldError(DomainError):
    """A field that passed its schema is unusable in this request."""

    status_code = 422
    code = "validation_failed"

    def __init__(self, field: str, message: str) -> None:
        super().__init__(f"{field} {message}")
        self.field = field


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, *, retry_after_s: int) -> None:
        super().__init__(message)
        self.retry_after_s = retry_after_s


class DatabaseUnavailableError(DomainError):
    status_code = 503
    code = "database_unavailable"


class ClusterUnavailableError(DomainError):
    status_code = 503
    code = "cluster_unavailable"
