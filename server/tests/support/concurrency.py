import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02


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
