"""A real HTTP server on loopback, for browser and concurrency tests."""

import socket
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Barrier, Thread

import uvicorn
from fastapi import FastAPI

from doorfolio.main import create_app

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class LiveServer:
    url: str
    app: FastAPI


@contextmanager
def start_live_server(settings, mail_sender):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        app = create_app(settings.model_copy(update={"public_base_url": url}), mail_sender)
        config = uvicorn.Config(app, log_config=None, ws="none", timeout_keep_alive=TIMEOUT_SECONDS)
        server = uvicorn.Server(config)
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield LiveServer(url, app)
        finally:
            server.should_exit = True
            thread.join()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(predicate):
    """Poll predicate and return its first truthy result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"predicate stayed false for {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def run_concurrently(operation, count):
    """Start operation(index) on count threads at the same moment, and return the results."""
    barrier = Barrier(count)

    def run_after_barrier(index):
        barrier.wait()
        return operation(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_after_barrier, range(count)))
