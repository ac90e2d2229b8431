import asyncio
from collections.abc import Awaitable, Callable, Coroutine
from typing import Any

import structlog

logger = structlog.get_logger()


class BackgroundTasks:
    """Runs database work that synchronous socket code starts and must not wait for."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def start_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._finish_task)

    async def wait_until_idle(self) -> None:
        while self._tasks:
            await asyncio.wait(self._tasks)

    def _finish_task(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled() and (error := task.exception()):
            logger.error("background task failed", exc_info=error)


class CoalescingTask:
    """Runs `work` in the background, one run at a time. Requests made during a run share the next one."""

    def __init__(self, work: Callable[[], Awaitable[None]], tasks: BackgroundTasks) -> None:
        self._work = work
        self._tasks = tasks
        self._is_requested = False
        self._is_running = False

    def request_run(self) -> None:
        self._is_requested = True
        if not self._is_running:
            self._is_running = True
            self._tasks.start_task(self._run_work())

    async def _run_work(self) -> None:
        try:
            while self._is_requested:
                self._is_requested = False
                await self._work()
        finally:
            self._is_running = False
