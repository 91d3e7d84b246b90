"""Removes the files that a failed upload or a failed deletion left in storage."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.media.keys import parse_storage_key
from doorfolio.models import Agent, Photo
from doorfolio.models.base import get_current_time
from doorfolio.photos.files import delete_photo_files
from doorfolio.storage import MediaStorage

# A newer file may belong to an upload whose row is not committed yet.
MIN_ORPHAN_AGE = timedelta(days=1)


async def delete_orphan_files(session: AsyncSession, storage: MediaStorage) -> None:
    """Delete old photo files that no row refers to. Files with other names are never touched."""
    if await session.scalar(select(Agent.id).limit(1)) is None:
        # In a database that is about to be restored, every file would look like an orphan.
        return
    cutoff_time = get_current_time() - MIN_ORPHAN_AGE
    async for files in storage.list_files():
        old_file_keys = [file.key for file in files if file.modified_at < cutoff_time]
        storage_keys = {key for key in map(parse_storage_key, old_file_keys) if key is not None}
        referenced_keys = await _find_referenced_keys(session, storage_keys)
        await delete_photo_files(storage, storage_keys - referenced_keys)


async def _find_referenced_keys(session: AsyncSession, storage_keys: set[str]) -> set[str]:
    property_keys = select(Photo.storage_key).where(Photo.storage_key.in_(storage_keys))
    agent_keys = select(Agent.photo_storage_key).where(Agent.photo_storage_key.in_(storage_keys))
    return set(await session.scalars(property_keys.union(agent_keys)))
