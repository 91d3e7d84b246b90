"""Runs image and PDF rendering off the event loop."""

from collections.abc import Callable
from typing import TypeVar

from anyio import CapacityLimiter, to_thread

# Each render holds decoded images in memory, so this limit bounds the memory of a process.
MAX_CONCURRENT_RENDERS = 2

ResultT = TypeVar("ResultT")

_render_limiter = CapacityLimiter(MAX_CONCURRENT_RENDERS)


async def run_in_render_thread(render: Callable[[], ResultT]) -> ResultT:
    """Call `render` in a worker thread that inherits the caller's locale."""
    return await to_thread.run_sync(render, limiter=_render_limiter)
