from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.models import StatEvent, ViewDeduplication
from doorfolio.models.base import get_current_time
from doorfolio.stats.service import VIEW_DEDUPLICATION_WINDOW

EVENT_RETENTION = timedelta(days=90)


async def delete_expired_stats(session: AsyncSession) -> None:
    """Delete expired visitor ids and old events. Daily counts and totals are kept."""
    now = get_current_time()
    window_start = now - VIEW_DEDUPLICATION_WINDOW
    await session.execute(
        delete(ViewDeduplication).where(ViewDeduplication.viewed_at <= window_start)
    )
    await session.execute(delete(StatEvent).where(StatEvent.at <= now - EVENT_RETENTION))
