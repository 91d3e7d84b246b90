import datetime
from uuid import UUID

from pydantic import Field

from doorfolio.models import StatEventType, StatSource
from doorfolio.schemas import RequestModel, ResponseModel


class StatEventRequest(RequestModel):
    id: UUID | None = Field(
        default=None, description="With source `app`, a replay of the same id counts nothing."
    )
    property_id: UUID
    type: StatEventType
    source: StatSource


class StatCounts(ResponseModel):
    views: int = 0
    clicks: int = 0
    shares: int = 0


class DailyStatCounts(StatCounts):
    date: datetime.date


class PropertyStatsResponse(ResponseModel):
    """All-time totals, and the last 30 days in the agent's time zone, oldest first."""

    totals: StatCounts
    daily: list[DailyStatCounts]
