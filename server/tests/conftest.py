"""Each test process has one migrated database, which is reset before every test that uses it."""

import socket
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.mail import RecordingMailSender
from doorfolio.config import Settings
from doorfolio.jobs import JobResult, run_all_jobs
from doorfolio.main import create_app
from tests.support.accounts import sign_up_agent
from tests.support.database import connect_database
from tests.support.live_server import start_live_server


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def shared_database(database_url):
    with connect_database(database_url) as database:
        yield database


@pytest.fixture(scope="session")
def initial_snapshot(shared_database):
    return shared_database.create_snapshot()


@pytest.fixture
def database(shared_database, initial_snapshot):
    shared_database.restore_snapshot(initial_snapshot)
    return shared_database


@pytest.fixture
def unreachable_database_url():
    """The URL of a port that this test holds without listening, so connections are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://user:secret@127.0.0.1:{reserved_socket.getsockname()[1]}/doorfolio"


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def settings(database, database_url, media_directory):
    return Settings(
        _env_file=None,
        database_url=database_url,
        database_pool_size=3,
        public_base_url="https://doorfolio.test",
        secret_key="secret-key-for-tests",
        media_storage_url=media_directory.as_uri(),
        smtp_url="smtp://mail.invalid",
        mail_from="Doorfolio <no-reply@example.com>",
        billing_email="billing@example.com",
        rate_limit_multiplier=1,
    )


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def sent_mail(mail_sender):
    return mail_sender.sent_mail


@pytest.fixture
def create_client(settings, mail_sender):
    """Return a function that starts another application on the same database and storage."""
    with ExitStack() as stack:

        def start_client(*, raise_server_exceptions=True, **setting_overrides):
            app_settings = settings.model_copy(update=setting_overrides)
            client = TestClient(
                create_app(app_settings, mail_sender),
                base_url=app_settings.public_base_url,
                raise_server_exceptions=raise_server_exceptions,
            )
            return stack.enter_context(client)

        yield start_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def resources(client):
    return client.app.state.resources


@pytest.fixture
def agent_client(client):
    return sign_up_agent(client)


@pytest.fixture
def other_agent_client(client):
    return sign_up_agent(client, name="Bruno Lima", email="bruno@example.com", slug="bruno-lima")


@pytest.fixture
def run_jobs(client, resources):
    """Return a function that runs every maintenance job once."""

    def run_jobs_once():
        results = client.portal.call(run_all_jobs, resources)
        assert set(results.values()) == {JobResult.DONE}

    return run_jobs_once


@pytest.fixture
def live_server_url(settings, mail_sender):
    """Serve the database and storage of `client` over HTTP, so agent_client can arrange data."""
    with start_live_server(settings, mail_sender) as url:
        yield url
