"""Members of a ZIP archive that is produced while it is being sent."""

import stat
from collections.abc import AsyncIterable, AsyncIterator
from pathlib import Path

import anyio
from stream_zip import ZIP_32, ZIP_AUTO, AsyncMemberFile

from doorfolio.models.base import get_current_time

FILE_MODE = stat.S_IFREG | 0o644
READ_SIZE_BYTES = 256 * 1024
# Compressing a JPEG again takes most of an export's time and saves nothing.
NO_COMPRESSION_LEVEL = 0


def build_streamed_member(name: str, chunks: AsyncIterable[bytes]) -> AsyncMemberFile:
    return name, get_current_time(), FILE_MODE, ZIP_32, chunks


def build_file_member(path: Path) -> AsyncMemberFile:
    return build_streamed_member(path.name, _read_chunks(path))


def build_bytes_member(name: str, content: bytes) -> AsyncMemberFile:
    # ZIP_AUTO switches to ZIP64 only if the photos take the archive past 4 GB.
    method = ZIP_AUTO(len(content), NO_COMPRESSION_LEVEL)
    return name, get_current_time(), FILE_MODE, method, _yield_once(content)


async def _read_chunks(path: Path) -> AsyncIterator[bytes]:
    async with await anyio.open_file(path, "rb") as file:
        while chunk := await file.read(READ_SIZE_BYTES):
            yield chunk


async def _yield_once(content: bytes) -> AsyncIterator[bytes]:
    yield content
