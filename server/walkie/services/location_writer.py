"""Group commit for location uploads, so that their cost hardly grows with the number of members."""

import asyncio
from collections import deque
from contextlib import suppress

from walkie.adapters.clock import Clock
from walkie.database import Database
from walkie.schemas.location import LocationUpload, LocationUploadResponse
from walkie.services.location_rules import Fix, correct_fix_times, correct_stop_time
from walkie.services.location_storage import Upload, store_uploads

# Uploads that arrive within this time of a write share the next transaction and the next `loc` event.
WRITE_INTERVAL_S = 0.15
# Bounds how long one write occupies the event loop, which also relays audio.
MAX_FIXES_PER_WRITE = 500


class LocationWriter:
    def __init__(self, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock
        self._pending: deque[tuple[Upload, asyncio.Future[None]]] = deque()
        self._task: asyncio.Task[None] | None = None

    async def record_upload(
        self, body: LocationUpload, *, org_id: str, user_id: str
    ) -> LocationUploadResponse:
        """Store a member's upload, and return once it has committed.

        The caller must hold no database connection: enough waiting callers would leave none for the write.
        """
        now = self._clock.get_time()
        reported_fixes = [
            Fix(**{**dict(fix), "recorded_at": fix.recorded_at or body.sent_at or now})
            for fix in body.fixes
            if fix
        ]
        fixes = correct_fix_times(reported_fixes, sent_at=body.sent_at, now=now)
        stopped_at = body.sharing_stopped_at and correct_stop_time(
            body.sharing_stopped_at, sent_at=body.sent_at, now=now
        )
        if fixes or stopped_at:
            commit: asyncio.Future[None] = asyncio.get_running_loop().create_future()
            self._pending.append((Upload((org_id, user_id), fixes, stopped_at), commit))
            if self._task is None or self._task.done():
                self._task = asyncio.create_task(self._write_pending())
            await commit
        return LocationUploadResponse(accepted_count=len(fixes), rejected_count=len(body.fixes) - len(fixes))

    async def close(self) -> None:
        """Finish the pending writes."""
        if self._task is not None:
            await self._task

    def _take_batch(self) -> list[tuple[Upload, asyncio.Future[None]]]:
        batch = []
        fix_count = 0
        while self._pending and fix_count < MAX_FIXES_PER_WRITE:
            batch.append(self._pending.popleft())
            fix_count += max(1, len(batch[-1][0].fixes))
        return batch

    async def _write_pending(self) -> None:
        while batch := self._take_batch():
            failure = None
            try:
                async with self._database.begin() as session:
                    await store_uploads(session, [upload for upload, _ in batch], now=self._clock.get_time())
            except Exception as error:
                failure = error
            has_backlog = sum(len(upload.fixes) for upload, _ in self._pending) >= MAX_FIXES_PER_WRITE
            for _, commit in batch:
                # A caller that disconnected has cancelled its future.
                with suppress(asyncio.InvalidStateError):
                    if failure is None:
                        commit.set_result(None)
                    else:
                        commit.set_exception(failure)
            if not has_backlog:
                await asyncio.sleep(WRITE_INTERVAL_S)
