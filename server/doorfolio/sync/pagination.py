"""Keyset pagination of the record lists, newest first."""

from collections.abc import Sequence
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.schemas import ResponseModel
from doorfolio.sync.cursors import ListCursor
from doorfolio.sync.reads import RecordT

MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT", bound=ResponseModel)


class PageRequest(BaseModel):
    cursor: str | None = None
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class RecordPage(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


async def load_page(
    session: AsyncSession, model: type[RecordT], agent_id: UUID, page: PageRequest
) -> tuple[Sequence[RecordT], str | None]:
    """Return one page of the agent's records, and the cursor of the next page if there is one."""
    query = (
        select(model)
        .where(model.agent_id == agent_id)
        .order_by(model.created_at.desc(), model.id.desc())
        .limit(page.limit + 1)
    )
    if page.cursor:
        cursor = ListCursor.decode(page.cursor)
        query = query.where(tuple_(model.created_at, model.id) < (cursor.created_at, cursor.id))
    records = (await session.scalars(query)).all()
    if len(records) <= page.limit:
        return records, None
    last_record = records[page.limit - 1]
    next_cursor = ListCursor(created_at=last_record.created_at, id=last_record.id)
    return records[: page.limit], next_cursor.encode()
