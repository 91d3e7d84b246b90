from contextlib import contextmanager
from dataclasses import replace

import pytest

from benchmarks.accounts import AccountSize, seed_account
from benchmarks.scenario.all_requests import send_all_requests
from benchmarks.scenario.route_client import RouteClient
from tests.support.database import record_queries
from tests.support.route_table import list_routes

SMALL_SIZE = AccountSize(
    name="Small", property_count=5, photos_per_property=2, lead_count=50, statistics_day_count=30
)
LARGE_SIZE = replace(
    SMALL_SIZE, name="Large", property_count=50, lead_count=500, statistics_day_count=300
)


@pytest.fixture
def count_queries_by_route(client, database, media_directory, sent_mail):
    """Return a function that seeds an account of a size and sends the benchmark's requests."""

    def count_queries(size):
        account = database.run(lambda session: seed_account(session, size, media_directory))
        query_counts = {}

        @contextmanager
        def count_route_queries(route):
            with record_queries() as statements:
                yield
            query_counts[route] = len(statements)

        client.headers.update(account.auth_headers)
        send_all_requests(RouteClient(client, count_route_queries), account, sent_mail)
        return query_counts

    return count_queries


def test_query_counts_are_equal_at_ten_times_the_data(count_queries_by_route):
    assert count_queries_by_route(SMALL_SIZE) == count_queries_by_route(LARGE_SIZE)


def test_every_api_route_but_the_export_is_counted(count_queries_by_route):
    counted_routes = {route.partition("?")[0] for route in count_queries_by_route(SMALL_SIZE)}

    assert set(map(str, list_routes())) - counted_routes == {"GET /export"}
