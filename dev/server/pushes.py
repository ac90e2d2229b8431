"""A PushSender that logs each push and serves it at `GET /dev/pushes`."""

from collections import deque
from collections.abc import Sequence
from typing import Annotated

import structlog
from fastapi import APIRouter, Query

from walkie.adapters.push_sender import PushMessage, build_payload

MAX_PUSH_COUNT = 10_000

logger = structlog.get_logger()


class FakePushSender:
    def __init__(self) -> None:
        self._pushes: deque[tuple[Sequence[str], PushMessage]] = deque(maxlen=MAX_PUSH_COUNT)
        self.router = APIRouter()
        self.router.add_api_route("/dev/pushes", self.list_pushes)

    async def send(self, user_ids: Sequence[str], message: PushMessage) -> None:
        self._pushes.append((user_ids, message))
        logger.info("push", user_ids=user_ids, title=message.title, body=message.body, data=message.data)

    async def list_pushes(
        self, user_id: Annotated[str | None, Query(alias="userId")] = None
    ) -> dict[str, list[dict[str, object]]]:
        """Return the pushes to `user_id`, or all of them, oldest first."""
        return {
            "items": [
                build_payload(user_ids, message)
                for user_ids, message in self._pushes
                if user_id is None or user_id in user_ids
            ]
        }
