"""Writes and deletes the set of files that make up a photo."""

import asyncio
import logging
from collections.abc import Iterable, Mapping

from obstore.exceptions import BaseError as ObjectStoreError

from doorfolio.media.keys import list_file_keys
from doorfolio.storage import MediaStorage

logger = logging.getLogger(__name__)


async def write_photo_files(storage: MediaStorage, content_by_key: Mapping[str, bytes]) -> None:
    await asyncio.gather(
        *(storage.write_file(key, content) for key, content in content_by_key.items())
    )


async def delete_photo_files(storage: MediaStorage, storage_keys: Iterable[str]) -> None:
    """Delete every file of each photo. Call it after the commit that removes their rows.

    A storage failure is logged and not raised: the request has already succeeded, and
    delete_orphan_files removes the remaining files.
    """
    try:
        for storage_key in storage_keys:
            await asyncio.gather(*map(storage.delete_file, list_file_keys(storage_key)))
    except (ObjectStoreError, OSError):
        logger.exception("Failed to delete photo files")
