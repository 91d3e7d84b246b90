import os
import time

from doorfolio.media.keys import generate_storage_key, get_variant_key
from tests.support.photos import list_stored_files, upload_agent_photo
from tests.support.records import create_draft_property


def set_file_ages(media_directory, hours):
    timestamp = time.time() - hours * 3600
    for path in media_directory.iterdir():
        os.utime(path, (timestamp, timestamp))


def test_orphan_older_than_a_day_is_deleted(agent_client, run_jobs, media_directory):
    (media_directory / get_variant_key(generate_storage_key(), 480)).touch()
    set_file_ages(media_directory, hours=25)

    run_jobs()

    assert list_stored_files(media_directory) == set()


def test_orphan_newer_than_a_day_is_kept(agent_client, run_jobs, media_directory):
    storage_key = generate_storage_key()
    (media_directory / storage_key).touch()
    set_file_ages(media_directory, hours=23)

    run_jobs()

    assert list_stored_files(media_directory) == {storage_key}


def test_old_property_and_agent_photos_are_kept(agent_client, run_jobs, media_directory):
    create_draft_property(agent_client, photo_count=1)
    upload_agent_photo(agent_client)
    set_file_ages(media_directory, hours=25)
    expected_files = list_stored_files(media_directory)

    run_jobs()

    assert list_stored_files(media_directory) == expected_files


def test_empty_database_deletes_no_files(run_jobs, media_directory):
    storage_key = generate_storage_key()
    (media_directory / storage_key).touch()
    set_file_ages(media_directory, hours=25)

    run_jobs()

    assert list_stored_files(media_directory) == {storage_key}


def test_old_file_that_is_no_photo_is_kept(agent_client, run_jobs, media_directory):
    (media_directory / "backup.sql").touch()
    set_file_ages(media_directory, hours=25)

    run_jobs()

    assert list_stored_files(media_directory) == {"backup.sql"}
