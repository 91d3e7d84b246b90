import pytest

from tests.support.accounts import AgentClient, post_sign_in
from tests.support.database import record_queries


def add_idle_days(database, day_count):
    database.execute(
        "UPDATE session_tokens SET last_used_at = last_used_at - make_interval(days => :days)",
        days=day_count,
    )


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic YTpi"])
def test_request_without_a_valid_token_is_rejected(client, authorization):
    response = client.get("/agent", headers={"Authorization": authorization})

    assert response.status_code == 401
    assert response.json()["code"] == "unauthenticated"


def test_database_does_not_hold_the_token(agent_client, database):
    token = agent_client.auth_headers["Authorization"].removeprefix("Bearer ")

    assert token not in str(database.create_snapshot())


def test_authentication_takes_one_query(agent_client):
    with record_queries() as queries:
        agent_client.get("/agent")

    assert len(queries) == 1


def test_token_expires_after_90_idle_days(agent_client, database):
    add_idle_days(database, 91)

    assert agent_client.get("/agent").status_code == 401


def test_use_of_a_token_restarts_its_idle_time(agent_client, database):
    add_idle_days(database, 89)
    agent_client.get("/agent")
    add_idle_days(database, 89)

    assert agent_client.get("/agent").status_code == 200


def test_job_deletes_only_expired_tokens(client, agent_client, database, run_jobs):
    add_idle_days(database, 91)
    second_device = AgentClient(client, post_sign_in(client).json())

    run_jobs()

    assert database.fetch_value("SELECT count(*) FROM session_tokens") == 1
    assert second_device.get("/agent").status_code == 200


def test_sign_out_revokes_the_token(agent_client):
    agent_client.post("/auth/logout")

    assert agent_client.get("/agent").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client, agent_client):
    second_device = AgentClient(client, post_sign_in(client).json())

    agent_client.post("/auth/logout")

    assert second_device.get("/agent").status_code == 200


def test_sign_out_can_be_repeated(agent_client):
    agent_client.post("/auth/logout")

    assert agent_client.post("/auth/logout").status_code == 204
