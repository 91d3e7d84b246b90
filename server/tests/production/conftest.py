"""Tests of `doorfolio serve` as a separate process with a database of its own."""

from uuid import uuid4

import httpx2
import pytest

from benchmarks.production_server import start_production_server
from tests.support.accounts import sign_up_agent
from tests.support.concurrency import TIMEOUT_SECONDS


@pytest.fixture(scope="module")
def server():
    with start_production_server(worker_count=1) as server:
        yield server


@pytest.fixture
def agent_client(server, create_client):
    """A new agent, served by the test process from the database and storage of `server`."""
    client = create_client(
        database_url=server.database_url,
        media_storage_url=server.media_directory.as_uri(),
        public_base_url=server.url,
        rate_limit_multiplier=100,
    )
    slug = uuid4().hex
    return sign_up_agent(client, slug=slug, email=f"{slug}@example.com")


@pytest.fixture
def server_client(server, agent_client):
    """The same agent, served by `server`."""
    with httpx2.Client(
        base_url=server.url,
        headers=agent_client.auth_headers,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client
