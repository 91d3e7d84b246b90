"""Request body limits. FastAPI's max_body_size answers in plain text and names no limit."""

import re
from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from doorfolio.errors import PayloadTooLargeError

BYTES_PER_MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


@dataclass(frozen=True)
class BodyLimit:
    megabytes: int
    overhead_bytes: int = 0

    @property
    def max_bytes(self) -> int:
        return self.megabytes * BYTES_PER_MEGABYTE + self.overhead_bytes


DEFAULT_LIMIT = BodyLimit(megabytes=1)
PHOTO_LIMIT = BodyLimit(megabytes=15, overhead_bytes=MULTIPART_OVERHEAD_BYTES)
IMPORT_LIMIT = BodyLimit(megabytes=20, overhead_bytes=MULTIPART_OVERHEAD_BYTES)
LIMITS_BY_PATH_PATTERN = {
    re.compile("/properties/[^/]+/photos"): PHOTO_LIMIT,
    re.compile("/agent/photo"): PHOTO_LIMIT,
    re.compile("/leads/import"): IMPORT_LIMIT,
}


class BodyLimitError(HTTPException):
    """An HTTPException, because FastAPI turns any other error in reading a body into a 400."""

    def __init__(self, limit: BodyLimit) -> None:
        self.api_error = PayloadTooLargeError(limit.megabytes)
        super().__init__(self.api_error.status_code)


class BodyLimitMiddleware:
    """Stops reading a body as soon as its declared or received size passes the route's limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            limit = _get_body_limit(scope["path"])
            # The HTTP parser has already rejected a Content-Length that is not a number.
            if int(Headers(scope=scope).get("content-length", 0)) > limit.max_bytes:
                raise BodyLimitError(limit)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit.max_bytes:
                raise BodyLimitError(limit)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _get_body_limit(path: str) -> BodyLimit:
    for pattern, limit in LIMITS_BY_PATH_PATTERN.items():
        if pattern.fullmatch(path):
            return limit
    return DEFAULT_LIMIT
