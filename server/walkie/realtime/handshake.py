"""What a client states in the WebSocket handshake, and how the server refuses it."""

from collections.abc import Sequence

from walkie.errors import DomainError, InvalidSessionError, NotAMemberError
from walkie.realtime.events import BINARY_SUBPROTOCOL, CloseCode

BEARER_SUBPROTOCOL_PREFIX = "bearer."


def select_subprotocol(offered: Sequence[str]) -> str | None:
    """Return the subprotocol to accept. A browser fails the handshake unless one offer is accepted."""
    return BINARY_SUBPROTOCOL if BINARY_SUBPROTOCOL in offered else _find_bearer_subprotocol(offered)


def get_token(authorization: str | None, offered: Sequence[str]) -> str:
    scheme, _, token = (authorization or "").partition(" ")
    if scheme.lower() == "bearer":
        return token.strip()
    if subprotocol := _find_bearer_subprotocol(offered):
        return subprotocol.removeprefix(BEARER_SUBPROTOCOL_PREFIX)
    raise InvalidSessionError("the Authorization header or a bearer.TOKEN subprotocol must hold a token")


def get_close_code(error: DomainError) -> CloseCode:
    if isinstance(error, InvalidSessionError):
        return CloseCode.INVALID_SESSION
    return CloseCode.NOT_A_MEMBER if isinstance(error, NotAMemberError) else CloseCode.TRY_AGAIN_LATER


def _find_bearer_subprotocol(offered: Sequence[str]) -> str | None:
    return next((name for name in offered if name.startswith(BEARER_SUBPROTOCOL_PREFIX)), None)
