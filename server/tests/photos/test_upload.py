from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from doorfolio.media.keys import list_file_keys
from doorfolio.photos.decoding import decode_photo
from tests.support.accounts import sign_up_agent
from tests.support.concurrency import run_concurrently
from tests.support.photos import create_jpeg, list_stored_files, post_photo, upload_photo
from tests.support.records import create_draft_property, create_lead, get_invalid_fields
from tests.support.sync import get_latest_cursor, pull_page


@pytest.fixture
def property_id(agent_client):
    return create_draft_property(agent_client)["id"]


def list_photos(client, property_id):
    return client.get(f"/properties/{property_id}").json()["photos"]


def call_during_decoding(monkeypatch, callback):
    def decode_after_callback(source):
        callback()
        return decode_photo(source)

    monkeypatch.setattr("doorfolio.photos.files.decode_photo", decode_after_callback)


def test_upload_returns_the_url_and_size_of_the_stored_jpeg(agent_client, property_id):
    photo = upload_photo(agent_client, property_id, create_jpeg((2000, 1000)))

    image = Image.open(BytesIO(agent_client.get(photo["url"]).content))

    assert image.format == "JPEG"
    assert (photo["width"], photo["height"]) == image.size == (1600, 800)


def test_photos_are_listed_in_upload_order(agent_client, property_id):
    photos = [upload_photo(agent_client, property_id) for _ in range(3)]

    assert list_photos(agent_client, property_id) == photos


def test_upload_reaches_other_devices_through_sync(agent_client, property_id):
    cursor = get_latest_cursor(agent_client)

    photo = upload_photo(agent_client, property_id)

    changes = pull_page(agent_client, cursor)
    assert changes["properties"][0]["photos"] == [photo]


def test_no_stored_file_carries_metadata(agent_client, property_id, media_directory):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (19.0, 55.0, 0.0)}
    content = create_jpeg(exif=exif, comment="private", xmp=b"private")

    photo = upload_photo(agent_client, property_id, content)

    for file_key in list_file_keys(photo["storageKey"]):
        stored_content = (media_directory / file_key).read_bytes()
        assert not Image.open(BytesIO(stored_content)).getexif()
        assert b"private" not in stored_content


def test_text_file_named_jpg_is_refused(agent_client, property_id):
    response = post_photo(agent_client, property_id, b"Shopping list")

    assert get_invalid_fields(response) == {"file"}


def test_replay_returns_the_same_photo(agent_client, property_id):
    photo = upload_photo(agent_client, property_id, photo_id=uuid4())

    replayed_photo = upload_photo(agent_client, property_id, photo_id=photo["id"])

    assert list_photos(agent_client, property_id) == [replayed_photo] == [photo]


def test_concurrent_replays_store_one_copy(agent_client, property_id, media_directory):
    photo_id = uuid4()

    run_concurrently(lambda _: upload_photo(agent_client, property_id, photo_id=photo_id), 5)

    [photo] = list_photos(agent_client, property_id)
    assert list_stored_files(media_directory) == set(list_file_keys(photo["storageKey"]))


def test_photo_id_of_another_property_is_refused(agent_client, property_id):
    [other_photo] = create_draft_property(agent_client, photo_count=1)["photos"]

    response = post_photo(agent_client, property_id, photo_id=other_photo["id"])

    assert response.status_code == 409


def test_upload_past_the_plan_limit_is_refused(agent_client):
    full_property = create_draft_property(agent_client, photo_count=10)

    response = post_photo(agent_client, full_property["id"])

    assert (response.status_code, response.json()["code"]) == (402, "photo_limit")


def test_replay_succeeds_at_the_plan_limit(agent_client):
    full_property = create_draft_property(agent_client, photo_count=10)
    last_photo = full_property["photos"][-1]

    assert upload_photo(agent_client, full_property["id"], photo_id=last_photo["id"]) == last_photo


def test_twenty_concurrent_uploads_to_one_free_slot_store_one_photo(agent_client, media_directory):
    property_id = create_draft_property(agent_client, photo_count=9)["id"]

    responses = run_concurrently(lambda _: post_photo(agent_client, property_id), 20)

    assert sorted(response.status_code for response in responses) == [201] + [402] * 19
    assert list_stored_files(media_directory) == {
        file_key
        for photo in list_photos(agent_client, property_id)
        for file_key in list_file_keys(photo["storageKey"])
    }


def test_failing_storage_leaves_no_photo_row(agent_client, property_id, media_directory):
    # A file in place of the directory makes every write fail.
    media_directory.rmdir()
    media_directory.touch()

    response = post_photo(agent_client, property_id)

    assert response.status_code == 503
    assert list_photos(agent_client, property_id) == []


def test_image_processing_leaves_the_server_free_for_other_writes(create_client, monkeypatch):
    agent_client = sign_up_agent(create_client(database_pool_size=1))
    property_id = create_draft_property(agent_client)["id"]
    call_during_decoding(monkeypatch, lambda: create_lead(agent_client))

    upload_photo(agent_client, property_id)

    assert len(agent_client.get("/leads").json()["items"]) == 1


def test_property_deleted_during_an_upload_leaves_no_files(
    agent_client, property_id, media_directory, monkeypatch
):
    call_during_decoding(monkeypatch, lambda: agent_client.delete(f"/properties/{property_id}"))

    response = post_photo(agent_client, property_id)

    assert response.status_code == 404
    assert list_stored_files(media_directory) == set()
