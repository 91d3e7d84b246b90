import unicodedata
from unittest.mock import Mock

import pytest
from argon2 import PasswordHasher

from doorfolio.auth.passwords import verify_password
from tests.support.accounts import EMAIL, AgentClient, post_sign_in, sign_up_agent


def test_sign_in_returns_a_token_for_the_agent(client, agent_client):
    second_device = AgentClient(client, post_sign_in(client).json())

    assert second_device.get("/agent").json() == agent_client.agent


def test_sign_in_keeps_other_devices_signed_in(client, agent_client):
    post_sign_in(client)

    assert agent_client.get("/agent").status_code == 200


def test_sign_in_ignores_case_and_surrounding_space_in_the_email(client, agent_client):
    assert post_sign_in(client, email=f" {EMAIL.upper()} ").status_code == 200


def test_sign_in_accepts_either_unicode_form_of_an_accented_password(client):
    sign_up_agent(client, password=unicodedata.normalize("NFC", "conceição1"))

    response = post_sign_in(client, password=unicodedata.normalize("NFD", "conceição1"))

    assert response.status_code == 200


def test_sign_in_rejects_a_wrong_password(client, agent_client):
    response = post_sign_in(client, password="wrong password")

    assert response.status_code == 401
    assert response.json()["code"] == "invalid_credentials"


def test_sign_in_answers_an_unknown_email_like_a_wrong_password(client, agent_client):
    unknown_email = post_sign_in(client, email="unknown@example.com")
    wrong_password = post_sign_in(client, password="wrong password")

    assert unknown_email.status_code == wrong_password.status_code
    assert unknown_email.json() == wrong_password.json()


def test_sign_in_computes_a_hash_for_an_unknown_email_too(client, monkeypatch):
    compute_hash = Mock()
    monkeypatch.setattr(PasswordHasher, "hash", compute_hash)

    post_sign_in(client, email="unknown@example.com")

    compute_hash.assert_called_once()


@pytest.mark.parametrize("assignment", ["password_hash = 'new'", "deletion_requested_at = now()"])
def test_sign_in_fails_if_credentials_are_revoked_during_verification(
    client, agent_client, database, monkeypatch, assignment
):
    async def revoke_and_verify(password, password_hash):
        database.execute(f"UPDATE agents SET {assignment}")
        return await verify_password(password, password_hash)

    monkeypatch.setattr("doorfolio.auth.service.verify_password", revoke_and_verify)

    assert post_sign_in(client).status_code == 401
