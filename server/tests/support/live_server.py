"""A real HTTP server on loopback, for clients that need a socket."""

import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn

from doorfolio.main import create_app
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until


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
            yield url
        finally:
            server.should_exit = True
            thread.join()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
