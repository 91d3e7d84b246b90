from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Path, Query
from pydantic import AwareDatetime

from doorfolio.auth.dependencies import CurrentAgent
from doorfolio.dependencies import DatabaseSession
from doorfolio.sync.operations import Operation, begin_operation
from doorfolio.sync.pagination import PageRequest


async def begin_request_operation(
    session: DatabaseSession,
    agent: CurrentAgent,
    idempotency_key: Annotated[UUID | None, Header(alias="Idempotency-Key")] = None,
    edited_at: Annotated[AwareDatetime | None, Header(alias="X-Edited-At")] = None,
) -> Operation:
    return await begin_operation(session, agent.id, idempotency_key, edited_at)


CurrentOperation = Annotated[Operation, Depends(begin_request_operation)]
PageQuery = Annotated[PageRequest, Query()]
RecordId = Annotated[UUID, Path(alias="id")]
