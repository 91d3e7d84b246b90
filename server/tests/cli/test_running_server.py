import json
import os
import signal
import socket
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import httpx2

from tests.support.accounts import build_sign_up_body
from tests.support.concurrency import wait_until
from tests.support.database import add_url_parameters
from tests.support.plans import expire_premium
from tests.support.records import LEAD_FIELDS
from tests.support.server_process import start_server_process


def try_create_lead(http_client, operation_id):
    """Send one attempt of an outbox operation, and return whether it was acknowledged."""
    body = LEAD_FIELDS | {"name": operation_id}
    try:
        response = http_client.post("/leads", json=body, headers={"Idempotency-Key": operation_id})
    except httpx2.TransportError:
        return False
    return response.is_success


def test_server_runs_the_job_timer(agent_client, database, tmp_path):
    expire_premium(database, agent_client)

    with start_server_process(tmp_path):
        assert wait_until(lambda: database.fetch_value("SELECT plan FROM agents") == "free")


def test_server_logs_only_json_lines(tmp_path):
    with start_server_process(tmp_path) as server:
        httpx2.get(f"{server.url}/ready", timeout=None)

    entries = [json.loads(line) for line in server.log_path.read_text().splitlines()]
    assert "/ready" in [entry.get("route") for entry in entries]


def test_server_finishes_a_request_in_progress_before_it_stops(tmp_path):
    body = json.dumps(build_sign_up_body()).encode()
    headers = (
        "POST /auth/signup HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n"
        f"Content-Type: application/json\r\nContent-Length: {len(body)}\r\n\r\n"
    )
    with (
        start_server_process(tmp_path) as server,
        socket.create_connection(("127.0.0.1", server.port)) as connection,
    ):
        connection.sendall(headers.encode())
        assert connection.recv(1024).startswith(b"HTTP/1.1 100")

        server.process.terminate()
        server.wait_for_log_message("Waiting for connections to close")
        connection.sendall(body)

        assert connection.recv(1024).startswith(b"HTTP/1.1 201")


def test_each_write_applies_once_when_a_worker_and_the_connections_are_killed(
    agent_client, database, database_url, monkeypatch, tmp_path
):
    monkeypatch.setenv("DATABASE_URL", add_url_parameters(database_url, application_name="server"))
    operation_ids = sorted(str(uuid4()) for _ in range(100))

    with (
        start_server_process(tmp_path, worker_count=2) as server,
        httpx2.Client(base_url=server.url, headers=agent_client.auth_headers) as http_client,
        ThreadPoolExecutor(4) as executor,
    ):
        writes = [
            executor.submit(wait_until, partial(try_create_lead, http_client, operation_id))
            for operation_id in operation_ids
        ]
        writes[10].result()
        os.kill(server.list_worker_ids()[0], signal.SIGKILL)
        writes[30].result()
        database.terminate_connections(application_name="server")

    assert sorted(row.name for row in database.fetch_rows("SELECT * FROM leads")) == operation_ids
