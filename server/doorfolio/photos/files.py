"""Stores and deletes the set of files that make up a photo."""

import asyncio
import logging
from collections.abc import Iterable
from typing import BinaryIO

from doorfolio.errors import ServiceUnavailableError
from doorfolio.media.keys import list_file_keys
from doorfolio.media.rendering import run_in_render_thread
from doorfolio.photos.decoding import decode_photo
from doorfolio.photos.encoding import EncodedPhoto, encode_photo
from doorfolio.storage import STORAGE_ERRORS, MediaStorage

logger = logging.getLogger(__name__)


async def store_photo_files(storage: MediaStorage, source: BinaryIO) -> EncodedPhoto:
    """Check and convert the uploaded `source`, and store its files under a new storage key."""
    photo = await run_in_render_thread(lambda: encode_photo(decode_photo(source)))
    await write_photo_files(storage, photo)
    return photo


async def write_photo_files(storage: MediaStorage, photo: EncodedPhoto) -> None:
    """Raise ServiceUnavailableError on failure. delete_orphan_files removes a partial set."""
    try:
        await asyncio.gather(
            *(storage.write_file(key, content) for key, content in photo.content_by_key.items())
        )
    except STORAGE_ERRORS as error:
        logger.exception("Failed to write the files of storage_key=%s", photo.storage_key)
        raise ServiceUnavailableError from error


async def delete_photo_files(storage: MediaStorage, storage_keys: Iterable[str]) -> None:
    """Delete every file of each photo. Call it after the commit that removes their rows.

    A storage failure is logged and not raised: it does not change the request's result, and
    delete_orphan_files removes the remaining files.
    """
    try:
        for storage_key in storage_keys:
            await asyncio.gather(*map(storage.delete_file, list_file_keys(storage_key)))
    except STORAGE_ERRORS:
        logger.exception("Failed to delete photo files")
