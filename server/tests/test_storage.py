import socket

import pytest

from doorfolio.media.keys import generate_storage_key


@pytest.fixture
def unresponsive_bucket_url(monkeypatch):
    """Return the URL of a bucket on a loopback listener that never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setenv("AWS_ENDPOINT_URL", f"http://127.0.0.1:{listener.getsockname()[1]}")
        monkeypatch.setenv("AWS_ALLOW_HTTP", "true")
        monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
        monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
        yield "s3://photos"


def test_unresponsive_storage_answers_503(create_client, unresponsive_bucket_url, monkeypatch):
    monkeypatch.setattr("doorfolio.storage.OPERATION_TIMEOUT_SECONDS", 0.01)
    client = create_client(media_storage_url=unresponsive_bucket_url)

    assert client.get(f"/media/{generate_storage_key()}").status_code == 503
