"""Demo statistics: random, but the same on every run."""

from datetime import date, timedelta
from random import Random

from doorfolio.models import Property, StatDaily, StatTotal
from doorfolio.stats.service import REPORTED_DAY_COUNT

SATURDAY = 5
WEEKEND_FACTOR = 1.6
MAX_CLICK_RATE = 0.2
MAX_SHARE_RATE = 0.09


def build_stats(property_: Property, today: date) -> list[StatDaily | StatTotal]:
    random = Random(property_.title)
    typical_views = random.randint(8, 20)
    days = []
    for age_in_days in range(REPORTED_DAY_COUNT):
        day = today - timedelta(days=age_in_days)
        factor = WEEKEND_FACTOR if day.weekday() >= SATURDAY else 1
        views = round(typical_views * factor * random.uniform(0.7, 1.3))
        clicks = round(views * random.uniform(0, MAX_CLICK_RATE))
        shares = round(views * random.uniform(0, MAX_SHARE_RATE))
        days.append(
            StatDaily(property_id=property_.id, date=day, views=views, clicks=clicks, shares=shares)
        )
    total = StatTotal(
        property_id=property_.id,
        views=sum(day.views for day in days),
        clicks=sum(day.clicks for day in days),
        shares=sum(day.shares for day in days),
    )
    return [*days, total]
