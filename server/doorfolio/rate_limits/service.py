"""Fixed-window rate limits, counted in PostgreSQL so that every server process shares them."""

import math

from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import RateLimitError
from doorfolio.hashing import compute_keyed_hash
from doorfolio.models import RateLimitCounter
from doorfolio.models.base import get_current_time
from doorfolio.rate_limits.limits import RateLimit
from doorfolio.resources import Resources

COUNT_REQUEST_STATEMENT = text("""
    INSERT INTO rate_limit_counters AS counter (key_hash, request_count, expires_at)
    VALUES (:key_hash, 1, :expires_at)
    ON CONFLICT (key_hash) DO UPDATE SET
        request_count = CASE
            WHEN counter.expires_at > :now THEN counter.request_count + 1 ELSE 1 END,
        expires_at = CASE
            WHEN counter.expires_at > :now THEN counter.expires_at ELSE :expires_at END
    RETURNING request_count, expires_at
""")


async def enforce_rate_limit(resources: Resources, rate_limit: RateLimit, subject: str) -> None:
    """Count a request by subject, such as an e-mail, and raise RateLimitError past the limit.

    The count commits at once, so a request that fails later still counts.
    """
    now = get_current_time()
    parameters = {
        "key_hash": _compute_key_hash(resources, rate_limit, subject),
        "now": now,
        "expires_at": now + rate_limit.window,
    }
    async with resources.autocommit_engine.connect() as connection:
        counter = (await connection.execute(COUNT_REQUEST_STATEMENT, parameters)).one()
    if counter.request_count > rate_limit.max_requests * resources.settings.rate_limit_multiplier:
        raise RateLimitError(math.ceil((counter.expires_at - now).total_seconds()))


async def reset_rate_limit(resources: Resources, rate_limit: RateLimit, subject: str) -> None:
    key_hash = _compute_key_hash(resources, rate_limit, subject)
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(delete(RateLimitCounter).filter_by(key_hash=key_hash))


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )


def _compute_key_hash(resources: Resources, rate_limit: RateLimit, subject: str) -> str:
    return compute_keyed_hash(resources.settings.secret_key, f"{rate_limit.name}:{subject}")
