"""Creates a property's PDFs. No database connection is held while one is rendered."""

import asyncio
from uuid import UUID

from doorfolio.documents.activity import read_property_activity
from doorfolio.documents.content import Listing
from doorfolio.documents.flyer import MAX_FLYER_PHOTOS, render_flyer
from doorfolio.documents.owner_report import render_owner_report
from doorfolio.errors import InvalidInputError
from doorfolio.i18n import get_format_locale, translate, use_locale
from doorfolio.media.rendering import run_in_render_thread
from doorfolio.models import Agent, Property, PropertyStatus, ThemeMode
from doorfolio.public_pages.palette import build_palette
from doorfolio.public_pages.presenters import build_public_agent, build_public_property
from doorfolio.resources import Resources
from doorfolio.storage import MediaStorage
from doorfolio.sync.reads import get_record
from doorfolio.urls import build_property_url


async def create_flyer(resources: Resources, agent: Agent, property_id: UUID) -> bytes:
    async with resources.session_factory() as session:
        property_ = await get_record(session, Property, agent.id, property_id)
    if property_.status is PropertyStatus.DRAFT:
        # A draft's slug can still change, which would break a printed QR code.
        raise InvalidInputError({"status": translate("Publish this property to make its flyer.")})
    with use_locale(agent.locale):
        listing = await _load_listing(resources, agent, property_, max_photos=MAX_FLYER_PHOTOS)
        return await run_in_render_thread(lambda: render_flyer(listing))


async def create_owner_report(resources: Resources, agent: Agent, property_id: UUID) -> bytes:
    async with resources.session_factory() as session:
        property_ = await get_record(session, Property, agent.id, property_id)
        activity = await read_property_activity(session, agent, property_id)
    with use_locale(agent.locale):
        listing = await _load_listing(resources, agent, property_, max_photos=1)
        return await run_in_render_thread(lambda: render_owner_report(listing, activity))


async def _load_listing(
    resources: Resources, agent: Agent, property_: Property, *, max_photos: int
) -> Listing:
    photo_keys = [photo.storage_key for photo in property_.photos[:max_photos]]
    agent_photo, *photos = await asyncio.gather(
        *(_read_photo(resources.storage, key) for key in [agent.photo_storage_key, *photo_keys])
    )
    base_url = resources.settings.public_base_url
    return Listing(
        agent=build_public_agent(agent),
        property=build_public_property(property_, agent),
        public_url=build_property_url(base_url, agent.slug, property_.slug),
        # Paper is white, whatever the mode of the mini-site.
        palette=build_palette(agent.theme_primary, agent.theme_accent, ThemeMode.LIGHT),
        locale=get_format_locale(agent),
        photos=[photo for photo in photos if photo],
        agent_photo=agent_photo,
    )


async def _read_photo(storage: MediaStorage, storage_key: str | None) -> bytes | None:
    try:
        return await storage.read_file(storage_key) if storage_key else None
    except FileNotFoundError:
        # Another device can remove a photo after its row has been read.
        return None
