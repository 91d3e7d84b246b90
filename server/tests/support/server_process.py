"""Runs the installed `doorfolio serve` with the settings in the environment."""

import re
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from tests.support.concurrency import wait_until
from tests.support.live_server import find_free_port

# The interpreter is explicit, because `poetry -C` writes a relative shebang into the script.
CLI_COMMAND = [sys.executable, Path(sys.executable).with_name("doorfolio")]


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen
    port: int
    log_path: Path

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    def wait_for_log_message(self, message, count=1):
        wait_until(lambda: self.log_path.read_text().count(message) >= count)

    def list_worker_ids(self):
        process_ids = re.findall(r"Started server process \[(\d+)]", self.log_path.read_text())
        return [int(process_id) for process_id in process_ids]


@contextmanager
def start_server_process(log_directory, worker_count=1):
    port = find_free_port()
    log_path = log_directory / "server.log"
    command = [*CLI_COMMAND, "serve", "--port", str(port), "--workers", str(worker_count)]
    with log_path.open("w") as log_file, subprocess.Popen(command, stderr=log_file) as process:
        try:
            server = ServerProcess(process, port, log_path)
            server.wait_for_log_message("Uvicorn running")
            server.wait_for_log_message("Application startup complete", worker_count)
            yield server
        finally:
            process.terminate()
