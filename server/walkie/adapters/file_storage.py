import secrets
from contextlib import suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os


class FileStorage(Protocol):
    """Stores files under keys that the server generates. A key never contains client input."""

    async def write_file(self, key: str, content: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes:
        """Return the content, or raise FileNotFoundError."""

    async def delete_file(self, key: str) -> None:
        """Delete the file. A missing file is not an error."""


class DiskFileStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def write_file(self, key: str, content: bytes) -> None:
        path = self._directory / key
        # Renaming is atomic, so a reader never sees a partial file.
        temporary_path = path.with_name(f".{secrets.token_hex(8)}.tmp")
        await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await aiofiles.os.replace(temporary_path, path)

    async def read_file(self, key: str) -> bytes:
        async with aiofiles.open(self._directory / key, "rb") as file:
            content: bytes = await file.read()
        return content

    async def delete_file(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._directory / key)
