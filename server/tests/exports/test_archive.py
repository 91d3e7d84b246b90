import secrets

import pytest
from sqlalchemy import insert, select

from doorfolio.exports.service import stream_export
from doorfolio.models import Agent, Lead
from doorfolio.sync.pagination import MAX_PAGE_SIZE
from tests.support.database import record_queries
from tests.support.exports import download_export, read_json, read_sheet_rows
from tests.support.photos import upload_agent_photo
from tests.support.records import create_draft_property, create_record_of_each_type

TABLE_NAMES = ["properties", "leads", "visits", "enquiries", "shortlists"]


def insert_leads(client, database, lead_count):
    """Insert leads whose random notes do not compress."""
    fields = {"agent_id": client.agent["id"], "name": "João", "email": "joao@example.com"}
    rows = [fields | {"notes": secrets.token_urlsafe(1000)} for _ in range(lead_count)]
    database.run(lambda session: session.execute(insert(Lead), rows))


def list_photo_names(archive):
    return [name for name in archive.namelist() if name.startswith("photos/")]


def test_json_holds_every_record_as_the_api_returns_it(agent_client, database):
    create_record_of_each_type(agent_client, database)

    archive = download_export(agent_client)

    assert read_json(archive, "agent") == agent_client.get("/agent").json()
    for name in TABLE_NAMES:
        assert read_json(archive, name) == agent_client.get(f"/{name}").json()["items"]


def test_export_holds_nothing_of_another_agent(agent_client, other_agent_client, database):
    create_record_of_each_type(other_agent_client, database)

    archive = download_export(agent_client, includePhotos=True)

    assert [read_json(archive, name) for name in TABLE_NAMES] == [[]] * len(TABLE_NAMES)
    assert list_photo_names(archive) == []


@pytest.mark.parametrize("sheet_name", ["properties", "leads", "visits"])
def test_empty_account_has_spreadsheets_with_only_a_header(agent_client, sheet_name):
    assert read_sheet_rows(download_export(agent_client), sheet_name) == []


def test_records_of_several_batches_are_each_exported_once(agent_client, database):
    insert_leads(agent_client, database, 2 * MAX_PAGE_SIZE + 1)
    expected_ids = sorted(str(row.id) for row in database.fetch_rows(select(Lead.id)))

    archive = download_export(agent_client)

    assert sorted(lead["id"] for lead in read_json(archive, "leads")) == expected_ids
    assert sorted(row["ID"].value for row in read_sheet_rows(archive, "leads")) == expected_ids


def test_bytes_are_sent_between_batches(agent_client, database, resources, tmp_path):
    batch_count = 4
    insert_leads(agent_client, database, batch_count * MAX_PAGE_SIZE)
    agent = database.fetch_value(select(Agent))

    async def list_query_counts_at_each_chunk():
        with record_queries() as statements:
            chunks = await stream_export(resources, agent, tmp_path, include_photos=False)
            return [len(statements) async for _ in chunks]

    query_counts = agent_client.portal.call(list_query_counts_at_each_chunk)

    assert len(set(query_counts)) >= batch_count


def test_export_leaves_no_temporary_files(agent_client, tmp_path, monkeypatch):
    temporary_directory = tmp_path / "temporary"
    temporary_directory.mkdir()
    monkeypatch.setattr("tempfile.tempdir", str(temporary_directory))

    download_export(agent_client)

    assert list(temporary_directory.iterdir()) == []


def test_photos_are_omitted_by_default(agent_client):
    create_draft_property(agent_client, photo_count=1)

    assert list_photo_names(download_export(agent_client)) == []


def test_photos_are_included_on_request(agent_client):
    agent = upload_agent_photo(agent_client)
    draft = create_draft_property(agent_client, photo_count=1)

    archive = download_export(agent_client, includePhotos=True)

    assert {name: archive.read(name) for name in list_photo_names(archive)} == {
        "photos/profile.jpg": agent_client.get(agent["photoUrl"]).content,
        f"photos/{draft['slug']}/01.jpg": agent_client.get(draft["photos"][0]["url"]).content,
    }


def test_missing_photo_file_does_not_abort_the_export(agent_client, media_directory):
    draft = create_draft_property(agent_client, photo_count=2)
    (media_directory / draft["photos"][0]["storageKey"]).unlink()

    archive = download_export(agent_client, includePhotos=True)

    assert list_photo_names(archive) == [f"photos/{draft['slug']}/02.jpg"]
