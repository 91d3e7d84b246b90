"""Runs the installed `doorfolio` executable."""

import json
import os
import re
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2

from dev.databases import create_temporary_database
from tests.support.accounts import build_sign_up_body
from tests.support.database import connect_database
from tests.support.live_server import find_free_port, wait_until
from tests.support.plans import expire_premium

EXECUTABLE = Path(sys.executable).with_name("doorfolio")
# Relative to the test's temporary working directory.
LOG_PATH = Path("server.log")


def run_executable(*arguments):
    return subprocess.run([EXECUTABLE, *arguments], capture_output=True, text=True)


def wait_for_log_message(message, count=1):
    wait_until(lambda: LOG_PATH.read_text().count(message) >= count)


@contextmanager
def start_server(worker_count=1):
    """Yield the process and its port once every worker has started."""
    port = find_free_port()
    command = [EXECUTABLE, "serve", "--port", str(port), "--workers", str(worker_count)]
    with LOG_PATH.open("w") as log_file, subprocess.Popen(command, stderr=log_file) as process:
        try:
            wait_for_log_message("Uvicorn running")
            wait_for_log_message("Application startup complete", worker_count)
            yield process, port
        finally:
            process.terminate()


def fetch_readiness_status(port):
    with httpx2.Client(transport=httpx2.HTTPTransport(retries=5), timeout=None) as client:
        return client.get(f"http://127.0.0.1:{port}/ready").status_code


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


def test_migrate_changes_nothing_in_a_current_database(run_command, agent_client, database):
    expected_snapshot = database.create_snapshot()

    assert run_command("migrate").exit_code == 0
    assert database.create_snapshot() == expected_snapshot


def test_run_jobs_deletes_a_requested_account(run_command, agent_client, database):
    agent_client.delete("/agent")

    assert run_command("run-jobs").exit_code == 0
    assert database.fetch_rows("SELECT * FROM agents") == []


def test_serve_runs_the_job_timer(agent_client, database):
    expire_premium(database, agent_client)

    with start_server():
        assert wait_until(lambda: database.fetch_value("SELECT plan FROM agents") == "free")


def test_serve_logs_only_json_lines():
    with start_server() as (_, port):
        fetch_readiness_status(port)

    entries = [json.loads(line) for line in LOG_PATH.read_text().splitlines()]
    assert "/ready" in [entry.get("route") for entry in entries]


def test_serve_replaces_killed_workers():
    with start_server(worker_count=2) as (_, port):
        for worker_id in re.findall(r"Started server process \[(\d+)]", LOG_PATH.read_text()):
            os.kill(int(worker_id), signal.SIGKILL)

        wait_for_log_message("Application startup complete", count=4)

        assert fetch_readiness_status(port) == 200


def test_serve_finishes_a_request_in_progress_before_it_stops():
    body = json.dumps(build_sign_up_body()).encode()
    headers = (
        "POST /auth/signup HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n\r\n"
    )
    with start_server() as (process, port), socket.create_connection(("127.0.0.1", port)) as stream:
        stream.sendall(headers.encode())
        assert stream.recv(1024).startswith(b"HTTP/1.1 100")

        process.terminate()
        wait_for_log_message("Waiting for connections to close")
        stream.sendall(body)

        assert stream.recv(1024).startswith(b"HTTP/1.1 201")
