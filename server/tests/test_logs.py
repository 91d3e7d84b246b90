import json
import logging
from unittest.mock import ANY

import pytest
from sqlalchemy.exc import IntegrityError

from doorfolio.logs import JsonFormatter
from tests.support.accounts import EMAIL


@pytest.fixture(autouse=True)
def info_log_level(caplog):
    caplog.set_level(logging.INFO, logger="doorfolio")


def format_last_record(caplog):
    return JsonFormatter().format(caplog.records[-1])


@pytest.fixture
def constraint_violation_log(agent_client, other_agent_client, database, caplog):
    """The log line of an error for which PostgreSQL quotes an e-mail in its message."""
    with pytest.raises(IntegrityError) as error_info:
        database.execute("UPDATE agents SET email = :email", email=EMAIL)
    logging.getLogger("doorfolio").error("Write failed", exc_info=error_info.value)
    return format_last_record(caplog)


def test_request_is_logged_by_its_route_template_only(agent_client, caplog):
    agent_client.get("/slugs/personal-name?token=secret")

    assert json.loads(format_last_record(caplog)) == {
        "time": ANY,
        "level": "INFO",
        "logger": "doorfolio.middleware.access_log",
        "message": "Request handled",
        "method": "GET",
        "route": "/slugs/{slug}",
        "status": 200,
        "duration_ms": ANY,
    }


def test_unknown_path_is_not_logged(client, caplog):
    client.get("/unknown/personal-name")

    assert "personal-name" not in format_last_record(caplog)


def test_database_error_is_logged_without_row_values(constraint_violation_log):
    assert EMAIL not in constraint_violation_log


def test_database_error_is_logged_with_its_constraint(constraint_violation_log):
    root_cause = json.loads(constraint_violation_log)["errors"][-1]

    assert (root_cause["sqlstate"], root_cause["constraint_name"]) == ("23505", "uq_agents_email")
