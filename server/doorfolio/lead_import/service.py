from typing import BinaryIO
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.lead_import.candidates import LeadCandidate, validate_contacts
from doorfolio.lead_import.columns import describe_mapping_error
from doorfolio.lead_import.contacts import ContactFile
from doorfolio.lead_import.errors import InvalidFileError
from doorfolio.lead_import.files import read_contact_file
from doorfolio.lead_import.queries import find_known_details, insert_leads
from doorfolio.lead_import.schemas import LeadImportField, LeadImportReport, LeadImportSample
from doorfolio.models import Agent
from doorfolio.sync.quotas import reserve_lead_quota
from doorfolio.sync.versions import lock_agent, reserve_versions

SAMPLE_LEAD_COUNT = 3

# An import holds its whole file in memory, and two threads would not parse faster than one.
_import_limiter = CapacityLimiter(1)


async def import_leads(
    session: AsyncSession,
    agent: Agent,
    source: BinaryIO,
    column_fields: list[LeadImportField] | None,
    *,
    dry_run: bool,
) -> LeadImportReport:
    """Add every new, valid lead in source within the caller's transaction, unless dry_run."""
    async with _import_limiter:
        content = await to_thread.run_sync(source.read)
        contact_file = await to_thread.run_sync(read_contact_file, content, column_fields)
        return await _import_contacts(session, agent, contact_file, dry_run=dry_run)


async def _import_contacts(
    session: AsyncSession, agent: Agent, contact_file: ContactFile, *, dry_run: bool
) -> LeadImportReport:
    if not contact_file.contacts:
        raise InvalidFileError(translate("There are no leads in this file."))
    mapping_error = describe_mapping_error(contact_file.columns)
    if mapping_error and not dry_run:
        raise InvalidInputError({"columnFields": mapping_error})
    candidates, invalid_rows = await to_thread.run_sync(
        validate_contacts, contact_file.contacts, agent.country_code
    )
    if dry_run:
        new_leads = await _exclude_duplicates(session, agent.id, candidates)
    else:
        new_leads = await _insert_new_leads(session, agent.id, candidates)
    return LeadImportReport(
        new_count=len(new_leads),
        duplicate_count=len(candidates) - len(new_leads),
        invalid_rows=invalid_rows,
        sample_leads=[
            LeadImportSample.model_validate(lead) for lead in new_leads[:SAMPLE_LEAD_COUNT]
        ],
        columns=contact_file.columns,
        mapping_error=mapping_error,
        skipped_sheet_names=contact_file.skipped_sheet_names,
    )


async def _insert_new_leads(
    session: AsyncSession, agent_id: UUID, candidates: list[LeadCandidate]
) -> list[LeadCandidate]:
    """Look for duplicates under the agent row lock, so that concurrent imports add a lead once."""
    agent = await lock_agent(session, agent_id)
    new_leads = await _exclude_duplicates(session, agent_id, candidates)
    reserve_lead_quota(agent, len(new_leads))
    versions = reserve_versions(session, agent, len(new_leads))
    await insert_leads(session, agent_id, new_leads, versions)
    return new_leads


async def _exclude_duplicates(
    session: AsyncSession, agent_id: UUID, candidates: list[LeadCandidate]
) -> list[LeadCandidate]:
    """Drop each candidate whose phone or e-mail belongs to a lead or to an earlier candidate."""
    known_details = await find_known_details(session, agent_id, candidates)
    new_leads: list[LeadCandidate] = []
    for candidate in candidates:
        details = {detail for detail in (candidate.phone, candidate.email) if detail}
        if details.isdisjoint(known_details):
            new_leads.append(candidate)
            known_details |= details
    return new_leads
