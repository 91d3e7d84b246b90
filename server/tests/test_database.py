from unittest.mock import AsyncMock

import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.database import run_after_commit
from tests.support.accounts import sign_up_agent
from tests.support.database import add_url_parameters
from tests.support.records import LEAD_FIELDS


@pytest.mark.parametrize("path", ["/ready", "/plan-limits"])
def test_unreachable_database_answers_503(create_client, unreachable_database_url, path):
    response = create_client(database_url=unreachable_database_url).get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_database_url_may_have_an_sslmode(create_client, database_url):
    client = create_client(database_url=add_url_parameters(database_url, sslmode="prefer"))

    assert client.get("/ready").status_code == 200


def test_dropped_idle_connections_fail_no_request(create_client, database_url, database):
    named_url = add_url_parameters(database_url, application_name="server")
    agent_client = sign_up_agent(create_client(database_url=named_url))

    database.terminate_connections(application_name="server")

    assert agent_client.post("/leads", json=LEAD_FIELDS).status_code == 201


def test_connection_lost_at_commit_answers_503_and_saves_nothing(agent_client, monkeypatch):
    async def terminate_connection(session):
        await session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", terminate_connection)
        response = agent_client.post("/leads", json=LEAD_FIELDS)

    assert response.status_code == 503
    assert agent_client.get("/leads").json()["items"] == []


def test_after_commit_callback_does_not_run_after_a_rollback(database):
    callback = AsyncMock()

    async def register_and_fail(session):
        run_after_commit(session, callback)
        raise RuntimeError

    with pytest.raises(RuntimeError):
        database.run(register_and_fail)

    callback.assert_not_called()


def test_failing_after_commit_callback_does_not_stop_the_next(database):
    next_callback = AsyncMock()

    async def register_callbacks(session):
        run_after_commit(session, AsyncMock(side_effect=RuntimeError))
        run_after_commit(session, next_callback)

    database.run(register_callbacks)

    next_callback.assert_awaited_once()
