from dataclasses import replace

import httpx2
import pytest

from doorfolio.rate_limits import limits
from tests.support.accounts import EMAIL, PASSWORD, build_sign_up_body, post_sign_in

SIGN_IN_ATTEMPT_LIMIT = limits.SIGN_IN_BY_EMAIL.max_requests


def fail_sign_ins(client, attempt_count=SIGN_IN_ATTEMPT_LIMIT):
    for _ in range(attempt_count):
        assert post_sign_in(client, password="wrong password").status_code == 401


def allow_one_request(monkeypatch, limit_name):
    rate_limit = replace(getattr(limits, limit_name), max_requests=1)
    monkeypatch.setattr(limits, limit_name, rate_limit)


def check_slug_through_proxy(live_server_url, client_address):
    headers = {"X-Forwarded-For": client_address}
    return httpx2.get(f"{live_server_url}/slugs/new-slug", headers=headers, timeout=None)


def test_failed_sign_ins_block_the_right_password(client, agent_client):
    fail_sign_ins(client)

    assert post_sign_in(client).status_code == 429


def test_blocked_request_says_when_to_retry(client):
    fail_sign_ins(client)

    assert 0 < int(post_sign_in(client).headers["Retry-After"]) <= 15 * 60


def test_failed_sign_ins_do_not_block_another_account(client, other_agent_client):
    fail_sign_ins(client)

    assert post_sign_in(client, email=other_agent_client.agent["email"]).status_code == 200


def test_successful_sign_in_resets_the_count(client, agent_client):
    fail_sign_ins(client, SIGN_IN_ATTEMPT_LIMIT - 1)
    post_sign_in(client)

    assert post_sign_in(client).status_code == 200


def test_block_ends_with_its_window(client, agent_client, database):
    fail_sign_ins(client)

    database.execute("UPDATE rate_limit_counters SET expires_at = expires_at - interval '15 min'")

    assert post_sign_in(client).status_code == 200


def test_block_holds_on_every_server_process(client, create_client):
    fail_sign_ins(client)

    assert post_sign_in(create_client()).status_code == 429


def test_multiplier_raises_the_limit(create_client, agent_client):
    client = create_client(rate_limit_multiplier=2)
    fail_sign_ins(client)

    assert post_sign_in(client).status_code == 200


@pytest.mark.parametrize(
    ("limit_name", "path", "body"),
    [
        ("SIGN_UP_BY_ADDRESS", "/auth/signup", build_sign_up_body()),
        ("SIGN_IN_BY_ADDRESS", "/auth/login", {"password": PASSWORD}),
        ("RESET_BY_ADDRESS", "/auth/reset", {"code": "12345678", "password": PASSWORD}),
    ],
)
def test_one_address_is_limited_across_emails(client, monkeypatch, limit_name, path, body):
    allow_one_request(monkeypatch, limit_name)
    client.post(path, json=body | {"email": "first@example.com"})

    response = client.post(path, json=body | {"email": "second@example.com"})

    assert response.status_code == 429


def test_recovery_mail_is_limited_by_address(client, agent_client, monkeypatch, sent_mail):
    allow_one_request(monkeypatch, "RECOVERY_BY_ADDRESS")
    client.post("/auth/forgot", json={"email": "first@example.com"})

    client.post("/auth/forgot", json={"email": EMAIL})

    assert sent_mail == []


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("203.0.113.1", "203.0.113.1", 429),
        ("203.0.113.1", "203.0.113.2", 200),
        ("::ffff:203.0.113.1", "::ffff:203.0.113.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
    ],
)
def test_limit_counts_by_ipv4_address_or_ipv6_network(
    live_server_url, monkeypatch, first_address, second_address, expected_status
):
    allow_one_request(monkeypatch, "SLUG_CHECK_BY_ADDRESS")
    check_slug_through_proxy(live_server_url, first_address)

    assert check_slug_through_proxy(live_server_url, second_address).status_code == expected_status


def test_counters_hold_no_address_or_email(client, live_server_url, database):
    check_slug_through_proxy(live_server_url, "203.0.113.1")
    post_sign_in(client)

    stored_text = str(database.create_snapshot())

    assert "203.0.113.1" not in stored_text
    assert EMAIL not in stored_text


def test_job_deletes_expired_counters(client, database, run_jobs):
    post_sign_in(client)
    database.execute("UPDATE rate_limit_counters SET expires_at = expires_at - interval '15 min'")

    run_jobs()

    assert database.fetch_rows("SELECT * FROM rate_limit_counters") == []
