"""docs/push-gateway.md documents the request that `GatewayPushSender` makes."""

import asyncio
import hmac
import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

import httpx2
from pydantic import SecretStr

from walkie.adapters.clock import Clock

GATEWAY_TIMEOUT_S = 5.0

PushPriority = Literal["high", "normal"]


@dataclass(frozen=True, kw_only=True)
class PushDevice:
    user_id: str
    token: str
    platform: str


@dataclass(frozen=True, kw_only=True)
class PushMessage:
    # The same in every attempt, so that a receiver can discard duplicates.
    id: str
    title: str
    body: str
    priority: PushPriority
    data: Mapping[str, str]
    devices: Sequence[PushDevice]


class PushSender(Protocol):
    async def send(self, user_ids: Sequence[str], message: PushMessage) -> None:
        """Send `message` to the devices of `user_ids`. Any exception is a temporary failure."""


def build_payload(user_ids: Sequence[str], message: PushMessage) -> dict[str, object]:
    return {
        "id": message.id,
        "userIds": list(user_ids),
        "devices": [
            {"userId": device.user_id, "token": device.token, "platform": device.platform}
            for device in message.devices
        ],
        "title": message.title,
        "body": message.body,
        "priority": message.priority,
        "data": dict(message.data),
    }


class GatewayPushSender:
    def __init__(
        self, *, url: str, secret: SecretStr, clock: Clock, timeout_s: float = GATEWAY_TIMEOUT_S
    ) -> None:
        self._url = url
        self._secret = secret.get_secret_value().encode()
        self._clock = clock
        self._timeout_s = timeout_s
        # Built once, because loading the certificates blocks the event loop that relays audio.
        self._tls_context = httpx2.create_ssl_context()

    async def send(self, user_ids: Sequence[str], message: PushMessage) -> None:
        body = json.dumps(build_payload(user_ids, message)).encode()
        timestamp = str(self._clock.get_time_ms() // 1000)
        signature = hmac.digest(self._secret, f"{timestamp}.".encode() + body, "sha256").hex()
        headers = {
            "Content-Type": "application/json",
            "Walkie-Timestamp": timestamp,
            "Walkie-Signature": f"sha256={signature}",
        }
        # The client's own timeouts apply to each read, so a slow response could outlast them.
        async with asyncio.timeout(self._timeout_s), httpx2.AsyncClient(verify=self._tls_context) as client:
            (await client.post(self._url, content=body, headers=headers)).raise_for_status()
