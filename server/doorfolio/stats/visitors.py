"""The random first-party cookie by which repeated views are recognized."""

from uuid import UUID, uuid4

from fastapi import Request, Response

from doorfolio.stats.service import VIEW_DEDUPLICATION_WINDOW

VISITOR_COOKIE_NAME = "visitor"


def renew_visitor_cookie(request: Request, response: Response) -> UUID:
    """Return the visitor's id, new if need be, and keep it for one more deduplication window."""
    try:
        visitor_id = UUID(request.cookies.get(VISITOR_COOKIE_NAME, ""))
    except ValueError:
        visitor_id = uuid4()
    response.set_cookie(
        VISITOR_COOKIE_NAME,
        visitor_id.hex,
        max_age=int(VIEW_DEDUPLICATION_WINDOW.total_seconds()),
        secure=request.url.scheme == "https",
        httponly=True,
    )
    return visitor_id
