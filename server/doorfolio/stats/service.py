"""Counting and reading a property's views, clicks and shares."""

from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from doorfolio.errors import NotFoundError
from doorfolio.models import (
    Agent,
    AppliedOperation,
    Property,
    PropertyStatus,
    StatDaily,
    StatEventType,
    StatTotal,
)
from doorfolio.models.base import get_current_time
from doorfolio.stats.schemas import (
    DailyStatCounts,
    PropertyStatsResponse,
    StatCounts,
    StatEventRequest,
)

VIEW_DEDUPLICATION_WINDOW = timedelta(minutes=30)
REPORTED_DAY_COUNT = 30

PUBLIC_PROPERTY_TIME_ZONE_QUERY = (
    select(Agent.time_zone)
    .join(Property)
    .where(
        Property.id == bindparam("property_id"),
        Property.status == PropertyStatus.ACTIVE,
        Agent.deletion_requested_at.is_(None),
    )
)

# One statement is atomic without a transaction, so the counter rows of a popular property are
# never locked across a round trip. FOR KEY SHARE turns a concurrent deletion into a no-op.
COUNT_EVENT_STATEMENT = text("""
    WITH property AS (
        SELECT id, agent_id FROM properties WHERE id = :property_id FOR KEY SHARE
    ), new_view AS (
        INSERT INTO view_deduplications AS previous (property_id, visitor_id, viewed_at)
        SELECT id, :visitor_id, :now FROM property WHERE :is_view
        ON CONFLICT (property_id, visitor_id) DO UPDATE SET viewed_at = excluded.viewed_at
            WHERE previous.viewed_at <= :window_start
        RETURNING property_id
    ), increment AS (
        INSERT INTO stat_events (property_id, agent_id, type, source, at)
        SELECT id, agent_id, :type, :source, :now FROM property
        WHERE NOT :is_view OR EXISTS (SELECT FROM new_view)
        RETURNING
            property_id,
            (type = 'view')::int AS views,
            (type = 'click')::int AS clicks,
            (type = 'share')::int AS shares
    ), daily AS (
        INSERT INTO stat_daily AS counts (property_id, date, views, clicks, shares)
        SELECT property_id, :local_date, views, clicks, shares FROM increment
        ON CONFLICT (property_id, date) DO UPDATE SET
            views = counts.views + excluded.views,
            clicks = counts.clicks + excluded.clicks,
            shares = counts.shares + excluded.shares
    )
    INSERT INTO stat_totals AS counts (property_id, views, clicks, shares)
    SELECT property_id, views, clicks, shares FROM increment
    ON CONFLICT (property_id) DO UPDATE SET
        views = counts.views + excluded.views,
        clicks = counts.clicks + excluded.clicks,
        shares = counts.shares + excluded.shares
""")


async def record_visitor_event(
    connection: AsyncConnection, event: StatEventRequest, visitor_id: UUID
) -> None:
    """Count an event from a public page. Raise NotFoundError unless the property is public."""
    time_zone = await connection.scalar(
        PUBLIC_PROPERTY_TIME_ZONE_QUERY, {"property_id": event.property_id}
    )
    if time_zone is None:
        raise NotFoundError
    await _count_event(connection, event, time_zone, visitor_id)


async def record_agent_event(session: AsyncSession, event: StatEventRequest, agent: Agent) -> None:
    """Count a share by the property's owner. The owner's views and clicks count nothing."""
    owned_property_query = select(Property.id).filter_by(id=event.property_id, agent_id=agent.id)
    if await session.scalar(owned_property_query) is None:
        raise NotFoundError
    if event.type is not StatEventType.SHARE:
        return
    if event.id is None or await _try_reserve_event_id(session, event, agent):
        await _count_event(await session.connection(), event, agent.time_zone, visitor_id=None)


async def read_property_stats(
    session: AsyncSession, agent: Agent, property_id: UUID
) -> PropertyStatsResponse:
    """Return the counts of one of agent's properties, or raise NotFoundError."""
    totals_query = (
        select(Property.id, StatTotal)
        .outerjoin(StatTotal)
        .where(Property.id == property_id, Property.agent_id == agent.id)
    )
    row = (await session.execute(totals_query)).one_or_none()
    if row is None:
        raise NotFoundError
    today = _get_local_date(get_current_time(), agent.time_zone)
    return PropertyStatsResponse(
        totals=StatCounts.model_validate(row.StatTotal) if row.StatTotal else StatCounts(),
        daily=await _list_daily_counts(session, property_id, today),
    )


async def _list_daily_counts(
    session: AsyncSession, property_id: UUID, last_day: date
) -> list[DailyStatCounts]:
    days = [last_day - timedelta(days=age) for age in reversed(range(REPORTED_DAY_COUNT))]
    rows = await session.scalars(
        select(StatDaily).where(StatDaily.property_id == property_id, StatDaily.date >= days[0])
    )
    counts_by_day = {row.date: DailyStatCounts.model_validate(row) for row in rows}
    return [counts_by_day.get(day) or DailyStatCounts(date=day) for day in days]


async def _try_reserve_event_id(
    session: AsyncSession, event: StatEventRequest, agent: Agent
) -> bool:
    """Store event.id as an idempotency key. Return False if it was stored before."""
    statement = (
        insert(AppliedOperation)
        .values(agent_id=agent.id, idempotency_key=event.id, record_id=event.property_id)
        .on_conflict_do_nothing()
        .returning(AppliedOperation.idempotency_key)
    )
    return await session.scalar(statement) is not None


async def _count_event(
    connection: AsyncConnection, event: StatEventRequest, time_zone: str, visitor_id: UUID | None
) -> None:
    now = get_current_time()
    parameters = {
        "property_id": event.property_id,
        "type": event.type,
        "source": event.source,
        "is_view": event.type is StatEventType.VIEW,
        "visitor_id": visitor_id,
        "now": now,
        "window_start": now - VIEW_DEDUPLICATION_WINDOW,
        "local_date": _get_local_date(now, time_zone),
    }
    await connection.execute(COUNT_EVENT_STATEMENT, parameters)


def _get_local_date(time: datetime, time_zone: str) -> date:
    # Not done in SQL: some PostgreSQL builds lack aliases that phones report (Asia/Calcutta).
    return time.astimezone(ZoneInfo(time_zone)).date()
