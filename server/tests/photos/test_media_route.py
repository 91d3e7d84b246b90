import pytest

from doorfolio.media.keys import generate_storage_key
from tests.support.photos import upload_agent_photo


@pytest.fixture
def photo_url(agent_client):
    return upload_agent_photo(agent_client)["photoUrl"]


@pytest.mark.parametrize(
    ("suffix", "content_type"),
    [(".jpg", "image/jpeg"), ("-preview.jpg", "image/jpeg"), ("-768.webp", "image/webp")],
)
def test_file_is_served_with_its_content_type(client, photo_url, suffix, content_type):
    response = client.get(photo_url.replace(".jpg", suffix))

    assert (response.status_code, response.headers["content-type"]) == (200, content_type)


def test_file_is_cached_as_immutable(client, photo_url):
    assert client.get(photo_url).headers["cache-control"] == "public, max-age=31536000, immutable"


def test_head_reports_the_file_size(client, photo_url):
    response = client.head(photo_url)

    assert int(response.headers["content-length"]) == len(client.get(photo_url).content)


def test_unknown_key_is_not_found(client):
    assert client.get(f"/media/{generate_storage_key()}").status_code == 404


def test_stored_file_that_is_no_photo_is_not_served(client, media_directory):
    (media_directory / "backup.sql").write_text("private")

    assert client.get("/media/backup.sql").status_code == 404
