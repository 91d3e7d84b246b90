"""Reads and inserts the leads of an import, with one array parameter per column.

A parameter per value would exceed PostgreSQL's limit, and a statement per row is much slower.
"""

from collections.abc import Sequence
from dataclasses import fields
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.lead_import.candidates import LeadCandidate
from doorfolio.models import Lead


async def find_known_details(
    session: AsyncSession, agent_id: UUID, candidates: Sequence[LeadCandidate]
) -> set[str | None]:
    """Return those phones and e-mails of candidates that belong to one of the agent's leads."""
    phones = select(_unnest_field(candidates, "phone"))
    emails = select(_unnest_field(candidates, "email"))
    phone_query = select(Lead.phone).where(Lead.agent_id == agent_id, Lead.phone.in_(phones))
    email_query = select(Lead.email).where(Lead.agent_id == agent_id, Lead.email.in_(emails))
    return set(await session.scalars(phone_query.union_all(email_query)))


async def insert_leads(
    session: AsyncSession, agent_id: UUID, candidates: Sequence[LeadCandidate], versions: range
) -> None:
    """Insert each candidate with its own version. Other columns take the model's defaults."""
    columns = {
        "id": func.gen_random_uuid(),
        "agent_id": literal(agent_id),
        "sync_version": func.generate_series(versions.start, versions.stop - 1),
        **{field.name: _unnest_field(candidates, field.name) for field in fields(LeadCandidate)},
    }
    await session.execute(insert(Lead).from_select(list(columns), select(*columns.values())))


def _unnest_field(candidates: Sequence[LeadCandidate], field_name: str) -> ColumnElement[str]:
    values = [getattr(candidate, field_name) for candidate in candidates]
    return func.unnest(literal(values, ARRAY(Text)))
