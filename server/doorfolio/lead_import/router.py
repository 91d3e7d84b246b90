from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import DatabaseSession
from doorfolio.lead_import import service
from doorfolio.lead_import.schemas import LeadImportField, LeadImportReport

router = APIRouter(tags=["leads"])

DryRunQuery = Annotated[bool, Query(alias="dryRun", description="Report without saving.")]
ColumnFieldsQuery = Annotated[
    list[LeadImportField] | None,
    Query(alias="columnFields", description="One value a column, replacing the header's meaning."),
]


@router.post("/leads/import")
async def import_leads(
    *,
    file: UploadFile,
    dry_run: DryRunQuery = False,
    column_fields: ColumnFieldsQuery = None,
    session: DatabaseSession,
    agent: CurrentAgent,
) -> LeadImportReport:
    return await service.import_leads(session, agent, file.file, column_fields, dry_run=dry_run)
