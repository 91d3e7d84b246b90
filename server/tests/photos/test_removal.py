from uuid import uuid4

from doorfolio.media.keys import list_file_keys
from tests.support.photos import list_stored_files, upload_photo
from tests.support.records import (
    create_active_property,
    create_draft_property,
    delete_record,
    get_invalid_fields,
)
from tests.support.sync import get_latest_cursor, pull_page


def get_cover_path(property_):
    return f"/properties/{property_['id']}/photos/{property_['photos'][0]['id']}"


def test_removal_deletes_only_the_files_of_that_photo(agent_client, media_directory):
    property_ = create_active_property(agent_client, photo_count=2)

    delete_record(agent_client, get_cover_path(property_))

    remaining_key = property_["photos"][1]["storageKey"]
    assert list_stored_files(media_directory) == set(list_file_keys(remaining_key))


def test_photo_added_after_a_removal_comes_last(agent_client):
    draft = create_draft_property(agent_client, photo_count=2)
    delete_record(agent_client, get_cover_path(draft))

    new_photo = upload_photo(agent_client, draft["id"])

    photos = agent_client.get(f"/properties/{draft['id']}").json()["photos"]
    expected_order = {draft["photos"][1]["id"]: 0, new_photo["id"]: 1}
    assert {photo["id"]: photo["order"] for photo in photos} == expected_order


def test_removal_reaches_other_devices_through_sync(agent_client):
    draft = create_draft_property(agent_client, photo_count=1)
    cursor = get_latest_cursor(agent_client)

    delete_record(agent_client, get_cover_path(draft))

    changes = pull_page(agent_client, cursor)
    assert changes["properties"][0]["photos"] == []


def test_last_photo_of_an_active_property_cannot_be_removed(agent_client):
    property_ = create_active_property(agent_client, photo_count=1)

    response = agent_client.delete(get_cover_path(property_))

    assert get_invalid_fields(response) == {"photos"}
    assert agent_client.get(property_["photos"][0]["url"]).status_code == 200


def test_removal_of_an_unknown_photo_is_not_found(agent_client):
    draft = create_draft_property(agent_client)

    assert agent_client.delete(f"/properties/{draft['id']}/photos/{uuid4()}").status_code == 404
