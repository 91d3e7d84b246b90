import subprocess

from dev.databases import create_temporary_database
from tests.support.database import connect_database
from tests.support.server_process import CLI_COMMAND


def run_executable(*arguments):
    return subprocess.run([*CLI_COMMAND, *arguments], capture_output=True, text=True)


def test_serve_names_every_missing_setting(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")
    monkeypatch.setenv("SMTP_URL", "")

    result = run_executable("serve")

    assert result.returncode == 1
    assert result.stderr.splitlines()[1:] == ["  SECRET_KEY: missing", "  SMTP_URL: missing"]


def test_unreachable_database_is_one_line_without_the_password(
    monkeypatch, unreachable_database_url
):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    [line] = run_executable("migrate").stderr.splitlines()

    assert line.startswith("Cannot connect to PostgreSQL at 127.0.0.1:")
    assert line.endswith("change DATABASE_URL.")
    assert "secret" not in line


def test_serve_refuses_a_database_with_pending_migrations(run_command, monkeypatch):
    with create_temporary_database() as database_url, connect_database(database_url) as database:
        database.execute("UPDATE alembic_version SET version_num = '0001'")
        monkeypatch.setenv("DATABASE_URL", database_url)

        result = run_command("serve --port 0")

    assert result.exit_code == 1
    assert "Run `doorfolio migrate`" in result.output


def test_serve_refuses_a_relative_media_directory(run_command, monkeypatch):
    monkeypatch.setenv("MEDIA_STORAGE_URL", "file://media")

    result = run_command("serve --port 0")

    assert result.exit_code == 1
    assert "Cannot open MEDIA_STORAGE_URL" in result.output


def test_migrate_changes_nothing_in_a_current_database(run_command, agent_client, database):
    expected_snapshot = database.create_snapshot()

    assert run_command("migrate").exit_code == 0
    assert database.create_snapshot() == expected_snapshot


def test_run_jobs_deletes_a_requested_account(run_command, agent_client, database):
    agent_client.delete("/agent")

    assert run_command("run-jobs").exit_code == 0
    assert database.fetch_rows("SELECT * FROM agents") == []
