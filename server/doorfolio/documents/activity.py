"""Reads the figures of the owner report."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.documents.content import PropertyActivity, ReportedVisit
from doorfolio.models import Agent, Enquiry, Visit, VisitStatus
from doorfolio.models.base import get_current_time
from doorfolio.stats.service import read_property_stats


async def read_property_activity(
    session: AsyncSession, agent: Agent, property_id: UUID
) -> PropertyActivity:
    stats = await read_property_stats(session, agent, property_id)
    time_zone = ZoneInfo(agent.time_zone)
    period_start = datetime.combine(stats.daily[0].date, time.min, time_zone)
    period_end = period_start + timedelta(days=len(stats.daily))
    is_upcoming = and_(Visit.status == VisitStatus.SCHEDULED, Visit.start_at > get_current_time())

    enquiry_count = await session.execute(
        select(func.count()).where(
            Enquiry.property_id == property_id, Enquiry.created_at >= period_start
        )
    )
    upcoming_visit_count = await session.execute(
        select(func.count()).where(Visit.property_id == property_id, is_upcoming)
    )
    visit_rows = await session.execute(
        select(Visit.start_at, Visit.status)
        .where(Visit.property_id == property_id, ~is_upcoming)
        .where(Visit.start_at >= period_start, Visit.start_at < period_end)
        .order_by(Visit.start_at.desc())
    )
    return PropertyActivity(
        stats=stats,
        enquiry_count=enquiry_count.scalar_one(),
        visits=[ReportedVisit(start.astimezone(time_zone), status) for start, status in visit_rows],
        upcoming_visit_count=upcoming_visit_count.scalar_one(),
    )
