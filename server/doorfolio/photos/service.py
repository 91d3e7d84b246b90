"""Photos of properties and agents.

An upload opens its own short transactions, so that it holds no database connection while its
image is processed. Files are stored before their row, so a row never lacks its files.
"""

from functools import partial
from typing import BinaryIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.database import open_transaction, run_after_commit
from doorfolio.errors import ApiError, ConflictError, InvalidInputError, NotFoundError
from doorfolio.i18n import translate
from doorfolio.models import Agent, Photo, Property, PropertyStatus
from doorfolio.photos.encoding import EncodedPhoto
from doorfolio.photos.files import delete_photo_files, store_photo_files
from doorfolio.plans.service import enforce_photo_limit
from doorfolio.resources import Resources
from doorfolio.storage import MediaStorage
from doorfolio.sync.reads import get_record
from doorfolio.sync.versions import lock_agent, mark_changed


async def add_property_photo(
    resources: Resources, agent: Agent, property_id: UUID, photo_id: UUID, source: BinaryIO
) -> Photo:
    """Append a photo to the property. A replay with the same photo_id returns the first one."""
    # Checked first without the lock, so that a replay or a refusal costs no image processing.
    async with open_transaction(resources.session_factory) as session:
        property_ = await get_record(session, Property, agent.id, property_id)
        if existing_photo := _find_photo(property_, photo_id):
            return existing_photo
        await _check_new_photo(session, agent, property_, photo_id)

    encoded_photo = await store_photo_files(resources.storage, source)
    try:
        return await _insert_photo(resources, agent.id, property_id, photo_id, encoded_photo)
    except ApiError:
        # After any other error the commit may have succeeded, so the files must stay.
        await delete_photo_files(resources.storage, [encoded_photo.storage_key])
        raise


async def remove_property_photo(
    session: AsyncSession, storage: MediaStorage, agent_id: UUID, property_id: UUID, photo_id: UUID
) -> None:
    agent = await lock_agent(session, agent_id)
    property_ = await get_record(session, Property, agent_id, property_id)
    photo = _find_photo(property_, photo_id)
    if photo is None:
        raise NotFoundError
    if property_.status is PropertyStatus.ACTIVE and len(property_.photos) == 1:
        raise InvalidInputError(
            {"photos": translate("An active listing needs a photo. Add another one first.")}
        )

    property_.photos.remove(photo)
    for index, remaining_photo in enumerate(property_.photos):
        remaining_photo.order = index
    mark_changed(session, agent, property_)
    _delete_files_after_commit(session, storage, photo.storage_key)


async def replace_agent_photo(resources: Resources, agent_id: UUID, source: BinaryIO) -> Agent:
    encoded_photo = await store_photo_files(resources.storage, source)
    async with open_transaction(resources.session_factory) as session:
        agent = await lock_agent(session, agent_id)
        if agent.photo_storage_key:
            _delete_files_after_commit(session, resources.storage, agent.photo_storage_key)
        agent.photo_storage_key = encoded_photo.storage_key
        mark_changed(session, agent, agent)
        return agent


async def _insert_photo(
    resources: Resources,
    agent_id: UUID,
    property_id: UUID,
    photo_id: UUID,
    encoded_photo: EncodedPhoto,
) -> Photo:
    async with open_transaction(resources.session_factory) as session:
        agent = await lock_agent(session, agent_id)
        property_ = await get_record(session, Property, agent_id, property_id)
        if existing_photo := _find_photo(property_, photo_id):
            _delete_files_after_commit(session, resources.storage, encoded_photo.storage_key)
            return existing_photo
        await _check_new_photo(session, agent, property_, photo_id)

        photo = Photo(
            id=photo_id,
            storage_key=encoded_photo.storage_key,
            width=encoded_photo.width,
            height=encoded_photo.height,
            order=len(property_.photos),
        )
        property_.photos.append(photo)
        mark_changed(session, agent, property_)
        return photo


async def _check_new_photo(
    session: AsyncSession, agent: Agent, property_: Property, photo_id: UUID
) -> None:
    if await session.get(Photo, photo_id):
        raise ConflictError({"id": translate("That photo could not be saved. Add it again.")})
    await enforce_photo_limit(session, agent, len(property_.photos))


def _find_photo(property_: Property, photo_id: UUID) -> Photo | None:
    return next((photo for photo in property_.photos if photo.id == photo_id), None)


def _delete_files_after_commit(
    session: AsyncSession, storage: MediaStorage, storage_key: str
) -> None:
    run_after_commit(session, partial(delete_photo_files, storage, [storage_key]))
