import re
import time
from itertools import accumulate

from starlette.datastructures import MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from walkie import limits, metrics
from walkie.routes.users import PHOTO_UPLOAD_PATH

DEFAULT_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
# The closing quote is optional, so that an unterminated string is scanned once.
JSON_STRING = re.compile(rb'"[^"\\]*(?:\\.[^"\\]*)*"?', re.DOTALL)
DEPTH_CHANGES = {ord("["): 1, ord("{"): 1, ord("]"): -1, ord("}"): -1}
NON_BRACKET_BYTES = bytes(byte for byte in range(256) if byte not in DEPTH_CHANGES)


def get_json_depth(body: bytes) -> int:
    """Return how deeply arrays and objects nest in `body`, without parsing it."""
    brackets = JSON_STRING.sub(b"", body).translate(None, NON_BRACKET_BYTES)
    return max(accumulate(map(DEPTH_CHANGES.__getitem__, brackets)), default=0)


class BodyLimitMiddleware:
    """Refuses an oversized or too deeply nested body. Starlette's own limit answers in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        is_photo = scope["path"] == PHOTO_UPLOAD_PATH
        max_bytes = limits.REQUEST_BODY_MAX_BYTES + (limits.PHOTO_MAX_BYTES if is_photo else 0)
        byte_count = 0
        chunks: list[bytes] = []

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_bytes:
                raise HTTPException(413, f"request body must be at most {max_bytes} bytes")
            if not is_photo:
                chunks.append(message.get("body", b""))
                max_depth = limits.REQUEST_BODY_MAX_DEPTH
                if not message.get("more_body") and get_json_depth(b"".join(chunks)) > max_depth:
                    raise HTTPException(413, f"request body must nest at most {max_depth} levels")
            return message

        await self._app(scope, receive_within_limit, send)


class DefaultHeadersMiddleware:
    """Keeps tokens and personal data out of caches, unless a route says otherwise."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                for name, value in DEFAULT_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        await self._app(scope, receive, send_with_headers if scope["type"] == "http" else send)


class MetricsMiddleware:
    """Times each request under its route's name, because a path can hold an id or an invite code."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time_s = time.perf_counter()
        # An unhandled exception passes through here before Starlette answers it with this status.
        status_code = 500

        async def send_and_keep_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self._app(scope, receive, send_and_keep_status)
        finally:
            operation = scope["route"].name if "route" in scope else "unmatched"
            duration_s = time.perf_counter() - start_time_s
            metrics.HTTP_REQUEST_DURATION.labels(operation, status_code).observe(duration_s)
