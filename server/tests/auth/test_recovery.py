import re
from unittest.mock import AsyncMock

import pytest

from doorfolio.mail import MailDeliveryError
from doorfolio.rate_limits.limits import RECOVERY_BY_EMAIL, SIGN_IN_BY_EMAIL
from tests.support.accounts import EMAIL, PASSWORD, post_sign_in
from tests.support.concurrency import run_concurrently

NEW_PASSWORD = "a new password"
NEUTRAL_BODY = {"message": "If the account exists, a message was sent."}


def post_recovery_request(client, email=EMAIL):
    return client.post("/auth/forgot", json={"email": email})


def post_reset(client, code, email=EMAIL, password=NEW_PASSWORD):
    return client.post("/auth/reset", json={"email": email, "code": code, "password": password})


def extract_code(mail):
    return re.search(r"^\d{8}$", mail.body, re.MULTILINE).group()


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**8:08d}"


def add_code_age(database, minutes):
    database.execute(
        "UPDATE recovery_codes SET expires_at = expires_at - make_interval(mins => :minutes)",
        minutes=minutes,
    )


@pytest.fixture
def code(client, agent_client, sent_mail):
    post_recovery_request(client)
    return extract_code(sent_mail[0])


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_recovery_request_gets_the_neutral_answer(client, agent_client, email):
    response = post_recovery_request(client, email)

    assert (response.status_code, response.json()) == (200, NEUTRAL_BODY)


def test_recovery_mail_goes_only_to_a_registered_email(client, agent_client, sent_mail):
    post_recovery_request(client, "unknown@example.com")
    post_recovery_request(client, EMAIL.upper())

    assert [mail.recipient for mail in sent_mail] == [EMAIL]


def test_throttled_request_gets_the_neutral_answer_and_no_mail(client, agent_client, sent_mail):
    for _ in range(RECOVERY_BY_EMAIL.max_requests):
        post_recovery_request(client)

    response = post_recovery_request(client)

    assert (response.status_code, response.json()) == (200, NEUTRAL_BODY)
    assert len(sent_mail) == RECOVERY_BY_EMAIL.max_requests


def test_mail_failure_is_logged_and_not_reported(client, agent_client, mail_sender, caplog):
    mail_sender.send_mail = AsyncMock(side_effect=MailDeliveryError)

    response = post_recovery_request(client)

    assert (response.status_code, response.json()) == (200, NEUTRAL_BODY)
    assert "Mail delivery failed" in caplog.text


def test_database_does_not_hold_the_code(code, database):
    assert code not in str(database.fetch_rows("SELECT * FROM recovery_codes"))


def test_reset_replaces_the_password(client, code):
    assert post_reset(client, code).status_code == 204

    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200
    assert post_sign_in(client, password=PASSWORD).status_code == 401


def test_reset_revokes_every_token(client, agent_client, code):
    post_reset(client, code)

    assert agent_client.get("/agent").status_code == 401


def test_reset_accepts_a_code_typed_in_groups(client, code):
    assert post_reset(client, f" {code[:4]} {code[4:]}\n").status_code == 204


def test_reset_lifts_the_sign_in_rate_limit(client, code):
    for _ in range(SIGN_IN_BY_EMAIL.max_requests):
        post_sign_in(client, password="wrong password")

    post_reset(client, code)

    assert post_sign_in(client, password=NEW_PASSWORD).status_code == 200


def test_short_password_does_not_consume_the_code(client, code):
    assert post_reset(client, code, password="short").status_code == 422

    assert post_reset(client, code).status_code == 204


def test_unknown_email_gets_the_answer_of_a_wrong_code(client, code):
    wrong_code = post_reset(client, build_wrong_code(code))
    unknown_email = post_reset(client, code, email="unknown@example.com")

    assert wrong_code.status_code == unknown_email.status_code == 422
    assert wrong_code.json() == unknown_email.json()


def test_code_cannot_be_reused(client, code):
    post_reset(client, code)

    assert post_reset(client, code).json()["code"] == "invalid_recovery_code"


def test_concurrent_resets_consume_the_code_once(client, code):
    responses = run_concurrently(lambda _: post_reset(client, code), 4)

    assert sorted(response.status_code for response in responses) == [204, 422, 422, 422]


def test_code_does_not_reset_another_account(client, code, other_agent_client):
    other_email = other_agent_client.agent["email"]
    post_recovery_request(client, other_email)

    assert post_reset(client, code, email=other_email).status_code == 422


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 204), (5, 422)])
def test_code_allows_five_attempts(client, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        post_reset(client, build_wrong_code(code))

    assert post_reset(client, code).status_code == expected_status


def test_concurrent_wrong_attempts_all_count(client, code):
    run_concurrently(lambda _: post_reset(client, build_wrong_code(code)), 5)

    assert post_reset(client, code).status_code == 422


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(13, 204), (15, 422)])
def test_code_lasts_15_minutes(client, code, database, age_minutes, expected_status):
    add_code_age(database, age_minutes)

    assert post_reset(client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, code, sent_mail):
    post_recovery_request(client)

    assert post_reset(client, code).status_code == 422
    assert post_reset(client, extract_code(sent_mail[1])).status_code == 204


def test_deletion_request_invalidates_the_code(client, agent_client, code):
    agent_client.delete("/agent")

    assert post_reset(client, code).status_code == 422


def test_job_deletes_an_expired_code(code, database, run_jobs):
    add_code_age(database, 15)

    run_jobs()

    assert database.fetch_rows("SELECT * FROM recovery_codes") == []
