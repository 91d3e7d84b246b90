from doorfolio.media.keys import list_file_keys
from tests.support.photos import build_photo_files, list_stored_files, upload_agent_photo
from tests.support.records import get_invalid_fields
from tests.support.sync import get_latest_cursor, pull_page


def test_agent_photo_reaches_other_devices_through_sync(agent_client):
    cursor = get_latest_cursor(agent_client)

    agent = upload_agent_photo(agent_client)

    changes = pull_page(agent_client, cursor)
    assert changes["agent"]["photoUrl"].endswith(agent["photoStorageKey"])


def test_new_agent_photo_replaces_the_previous_files(agent_client, media_directory):
    upload_agent_photo(agent_client)

    agent = upload_agent_photo(agent_client)

    assert list_stored_files(media_directory) == set(list_file_keys(agent["photoStorageKey"]))


def test_refused_agent_photo_keeps_the_previous_one(agent_client):
    agent = upload_agent_photo(agent_client)

    response = agent_client.post("/agent/photo", files=build_photo_files(b"Not a photo"))

    assert get_invalid_fields(response) == {"file"}
    assert agent_client.get("/agent").json()["photoUrl"] == agent["photoUrl"]
