from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from doorfolio.i18n import match_locale, use_locale
from doorfolio.models import Language


class LocaleMiddleware:
    """Translates a request's messages into the language of its Accept-Language header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        with use_locale(get_request_locale(Headers(scope=scope))):
            await self.app(scope, receive, send)


def get_request_locale(headers: Headers) -> Language:
    """Ignore q-values, because clients list their languages in order of preference."""
    entries = headers.get("accept-language", "").split(",")
    return match_locale(*(entry.partition(";")[0] for entry in entries))
