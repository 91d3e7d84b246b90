"""Media file storage on a local directory or an S3-compatible bucket."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import datetime

from obstore.exceptions import BaseError
from obstore.store import LocalStore, ObjectStore, from_url

LIST_BATCH_SIZE = 1000
# Shorter than the app's request timeout. obstore alone would retry for three minutes.
OPERATION_TIMEOUT_SECONDS = 10
# obstore raises built-in OS errors for some failures and its own for the rest.
STORAGE_ERRORS = (BaseError, OSError)


@dataclass(frozen=True)
class StoredFile:
    key: str
    modified_at: datetime


class MediaStorage:
    def __init__(self, store: ObjectStore) -> None:
        self._store = store

    async def write_file(self, key: str, content: bytes) -> None:
        """Write atomically: a reader never sees a partial file."""
        async with _limit_duration(key):
            await self._store.put_async(key, content)

    async def read_file(self, key: str) -> bytes:
        """Raise FileNotFoundError if `key` does not exist."""
        async with _limit_duration(key):
            result = await self._store.get_async(key)
            return (await result.bytes_async()).to_bytes()

    async def delete_file(self, key: str) -> None:
        # S3 accepts a missing key and the local store raises. Both must be idempotent.
        with suppress(FileNotFoundError):
            async with _limit_duration(key):
                await self._store.delete_async(key)

    async def list_files(self) -> AsyncIterator[list[StoredFile]]:
        """Yield every stored file, in batches of at most LIST_BATCH_SIZE."""
        async for batch in self._store.list(chunk_size=LIST_BATCH_SIZE):
            yield [StoredFile(item["path"], item["last_modified"]) for item in batch]


def create_media_storage(url: str) -> MediaStorage:
    """Open a `file://` or `s3://` URL. S3 credentials come from the AWS_* variables."""
    if url.startswith("file://"):
        return MediaStorage(LocalStore.from_url(url, mkdir=True))
    return MediaStorage(from_url(url))


@asynccontextmanager
async def _limit_duration(key: str) -> AsyncIterator[None]:
    # obstore's own timeout is a client option, and passing one disables AWS_ALLOW_HTTP.
    try:
        async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
            yield
    except TimeoutError as error:
        raise ConnectionError(f"The media storage did not answer for key={key}") from error
