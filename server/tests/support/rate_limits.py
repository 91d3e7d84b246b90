def exhaust_rate_limit(database, rate_limit):
    """Raise every existing counter to rate_limit's maximum, in a window that outlasts the test."""
    database.execute(
        "UPDATE rate_limit_counters"
        " SET request_count = :request_count, expires_at = now() + interval '1 hour'",
        request_count=rate_limit.max_requests,
    )
