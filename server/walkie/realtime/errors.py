"""Errors that only a socket can receive."""

from walkie.errors import DomainError
from walkie.realtime.events import ErrorEvent


class InvalidEventError(DomainError):
    status_code = 422
    code = "invalid_event"


class NotJoinedError(DomainError):
    status_code = 409
    code = "not_joined"


class FloorNotHeldError(DomainError):
    status_code = 409
    code = "floor_not_held"


class ScanLimitExceededError(DomainError):
    status_code = 422
    code = "scan_limit_exceeded"


class NotDispatchChannelError(DomainError):
    status_code = 403
    code = "not_dispatch_channel"


class TooManyConnectionsError(DomainError):
    status_code = 429
    code = "too_many_connections"


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"


class NoActiveAlertError(DomainError):
    status_code = 409
    code = "sos_not_active"


def build_error_event(
    error: DomainError, *, channel_key: str | None = None, request_id: str | None = None
) -> ErrorEvent:
    return ErrorEvent(code=error.code, message=error.message, channel_key=channel_key, request_id=request_id)
