"""Limits by address are generous, because a mobile carrier or an agency shares one address."""

from dataclasses import dataclass
from datetime import timedelta


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


SIGN_UP_BY_ADDRESS = RateLimit("sign_up", max_requests=60, window=timedelta(hours=1))
SLUG_CHECK_BY_ADDRESS = RateLimit("slug_check", max_requests=120, window=timedelta(minutes=1))
SIGN_IN_BY_ADDRESS = RateLimit("sign_in_address", max_requests=100, window=timedelta(minutes=15))
SIGN_IN_BY_EMAIL = RateLimit("sign_in_email", max_requests=10, window=timedelta(minutes=15))
RECOVERY_BY_ADDRESS = RateLimit("recovery_address", max_requests=30, window=timedelta(hours=1))
RECOVERY_BY_EMAIL = RateLimit("recovery_email", max_requests=5, window=timedelta(hours=1))
RESET_BY_ADDRESS = RateLimit("reset", max_requests=60, window=timedelta(hours=1))
UPGRADE_REQUEST_BY_AGENT = RateLimit("upgrade_request", max_requests=5, window=timedelta(hours=1))
STAT_EVENT_BY_ADDRESS = RateLimit("stat_event", max_requests=120, window=timedelta(minutes=1))
ENQUIRY_BY_ADDRESS = RateLimit("enquiry", max_requests=10, window=timedelta(minutes=15))
SHORTLIST_ANSWER_BY_ADDRESS = RateLimit(
    "shortlist_answer", max_requests=60, window=timedelta(minutes=1)
)
