import asyncio
from collections.abc import Awaitable, Callable

from walkie.realtime.access import OrganisationAccess


class AccessLoader:
    """Reloads one organisation's access, one load at a time, so that an older snapshot never wins."""

    def __init__(
        self,
        *,
        load_access: Callable[[], Awaitable[OrganisationAccess]],
        on_load: Callable[[OrganisationAccess], None],
    ) -> None:
        self._load_access = load_access
        self._on_load = on_load
        self._lock = asyncio.Lock()
        self._current_version = 1
        self._loaded_version = 0

    def mark_stale(self) -> None:
        self._current_version += 1

    async def refresh_access(self) -> None:
        """Return once the snapshot reflects every change marked so far. Concurrent callers share one load."""
        required_version = self._current_version
        if self._loaded_version >= required_version:
            return
        async with self._lock:
            if self._loaded_version < required_version:
                version = self._current_version
                self._on_load(await self._load_access())
                self._loaded_version = version
