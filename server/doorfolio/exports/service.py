"""Exports an account as one streamed ZIP archive."""

import logging
from collections.abc import AsyncIterable, AsyncIterator
from functools import partial
from pathlib import Path

from stream_zip import AsyncMemberFile, async_stream_zip

from doorfolio.agents.schemas import build_agent_response
from doorfolio.enquiries.schemas import EnquiryResponse
from doorfolio.exports.archive import build_bytes_member
from doorfolio.exports.columns import (
    build_lead_columns,
    build_property_columns,
    build_visit_columns,
)
from doorfolio.exports.reader import AccountReader
from doorfolio.exports.tables import TableExporter
from doorfolio.i18n import use_locale
from doorfolio.leads.schemas import LeadResponse
from doorfolio.models import Agent, Enquiry, Lead, Property, Shortlist, Visit
from doorfolio.properties.schemas import build_property_response
from doorfolio.resources import Resources
from doorfolio.shortlists.schemas import ShortlistResponse
from doorfolio.storage import MediaStorage
from doorfolio.visits.schemas import VisitResponse

logger = logging.getLogger(__name__)


async def stream_export(
    resources: Resources, agent: Agent, temporary_directory: Path, *, include_photos: bool
) -> AsyncIterable[bytes]:
    """Return the archive's bytes. Records are read in batches as the caller consumes them."""
    reader = AccountReader(resources.session_factory, agent)
    base_url = resources.settings.public_base_url
    property_titles = await reader.read_property_titles()
    lead_names = await reader.read_lead_names()
    with use_locale(agent.locale):
        property_columns = build_property_columns(base_url, agent.slug)
        lead_columns = build_lead_columns(property_titles)
        visit_columns = build_visit_columns(property_titles, lead_names)

    serialize_property = partial(build_property_response, agent=agent, base_url=base_url)
    tables = TableExporter(reader, temporary_directory)
    sections = [
        _export_agent(agent, base_url),
        tables.export_json_and_spreadsheet(Property, serialize_property, property_columns),
        tables.export_json_and_spreadsheet(Lead, LeadResponse.model_validate, lead_columns),
        tables.export_json_and_spreadsheet(Visit, VisitResponse.model_validate, visit_columns),
        tables.export_json(Enquiry, EnquiryResponse.model_validate),
        tables.export_json(Shortlist, ShortlistResponse.model_validate),
    ]
    if include_photos:
        sections.append(_export_photos(reader, resources.storage))
    return async_stream_zip(member for section in sections async for member in section)


async def _export_agent(agent: Agent, base_url: str) -> AsyncIterator[AsyncMemberFile]:
    content = build_agent_response(agent, base_url).model_dump_json(indent=2)
    yield build_bytes_member("json/agent.json", content.encode())


async def _export_photos(
    reader: AccountReader, storage: MediaStorage
) -> AsyncIterator[AsyncMemberFile]:
    async for name, storage_key in _list_photos(reader):
        try:
            content = await storage.read_file(storage_key)
        except FileNotFoundError:
            # Another device can remove a photo while the download runs.
            logger.warning("Export skips the missing file storage_key=%s", storage_key)
            continue
        yield build_bytes_member(name, content)


async def _list_photos(reader: AccountReader) -> AsyncIterator[tuple[str, str]]:
    """Yield the archive name and the storage key of each photo."""
    if reader.agent.photo_storage_key:
        yield "photos/profile.jpg", reader.agent.photo_storage_key
    async for properties in reader.read_batches(Property):
        for property_ in properties:
            for number, photo in enumerate(property_.photos, start=1):
                yield f"photos/{property_.slug}/{number:02}.jpg", photo.storage_key
