from uuid import UUID

import pytest

from doorfolio.errors import NotFoundError
from doorfolio.models import ShortlistChoice
from doorfolio.shortlists.service import record_answer
from tests.support.records import (
    create_active_property,
    create_shortlist,
    delete_record,
    patch_record,
)
from tests.support.sync import get_latest_cursor, pull_page


def submit_answer(database, token, property_id, choice=ShortlistChoice.INTERESTED):
    database.run(lambda session: record_answer(session, token, UUID(property_id), choice))


def get_choices(shortlist):
    return [(answer["propertyId"], answer["answer"]) for answer in shortlist["answers"]]


def test_answer_reaches_sync(agent_client, database, shortlist, property_id):
    cursor = get_latest_cursor(agent_client)

    submit_answer(database, shortlist["token"], property_id)

    [pulled_shortlist] = pull_page(agent_client, cursor)["shortlists"]
    assert get_choices(pulled_shortlist) == [(property_id, "interested")]


def test_answer_replaces_earlier_answer(agent_client, database, shortlist, property_id):
    submit_answer(database, shortlist["token"], property_id, ShortlistChoice.INTERESTED)

    submit_answer(database, shortlist["token"], property_id, ShortlistChoice.NOT_INTERESTED)

    stored_shortlist = agent_client.get(f"/shortlists/{shortlist['id']}").json()
    assert get_choices(stored_shortlist) == [(property_id, "not_interested")]


def test_removing_property_drops_only_its_answer(agent_client, database, property_id):
    removed_id = create_active_property(agent_client)["id"]
    shortlist = create_shortlist(agent_client, propertyIds=[property_id, removed_id])
    submit_answer(database, shortlist["token"], property_id)
    submit_answer(database, shortlist["token"], removed_id)

    body = {"propertyIds": [property_id]}
    edited_shortlist = patch_record(agent_client, f"/shortlists/{shortlist['id']}", body)

    assert get_choices(edited_shortlist) == [(property_id, "interested")]


def test_answer_needs_known_token(database, property_id):
    with pytest.raises(NotFoundError):
        submit_answer(database, "unknown", property_id)


def test_answer_is_refused_after_revocation(agent_client, database, shortlist, property_id):
    patch_record(agent_client, f"/shortlists/{shortlist['id']}", {"isRevoked": True})

    with pytest.raises(NotFoundError):
        submit_answer(database, shortlist["token"], property_id)


def test_answer_is_refused_for_inactive_property(agent_client, database, shortlist, property_id):
    patch_record(agent_client, f"/properties/{property_id}", {"status": "inactive"})

    with pytest.raises(NotFoundError):
        submit_answer(database, shortlist["token"], property_id)


def test_answer_is_refused_for_property_outside_shortlist(agent_client, database, shortlist):
    other_id = create_active_property(agent_client)["id"]

    with pytest.raises(NotFoundError):
        submit_answer(database, shortlist["token"], other_id)


def test_answer_is_refused_after_account_deletion(agent_client, database, shortlist, property_id):
    delete_record(agent_client, "/agent")

    with pytest.raises(NotFoundError):
        submit_answer(database, shortlist["token"], property_id)
