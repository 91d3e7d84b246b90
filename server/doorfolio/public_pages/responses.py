from fastapi import Request
from fastapi.responses import HTMLResponse

from doorfolio.errors import ApiError
from doorfolio.public_pages.rendering import RenderedPage

READ_METHODS = ["GET", "HEAD"]
PAGE_PATH_PREFIXES = ("/@", "/s/")


def is_page_request(request: Request) -> bool:
    """Return whether request is for a public page, or is a browser's for an unknown address."""
    if request.scope["path"].startswith(PAGE_PATH_PREFIXES):
        return True
    return "route" not in request.scope and "text/html" in request.headers.get("Accept", "")


def build_page_response(request: Request, page: RenderedPage) -> HTMLResponse:
    headers = {
        "Cache-Control": "private, no-cache",
        "Content-Security-Policy": page.content_security_policy,
        # The script reads a view's source from the referrer; no other site gets a shortlist's URL.
        "Referrer-Policy": "same-origin",
    }
    if "gzip" not in request.headers.get("Accept-Encoding", ""):
        return HTMLResponse(page.html, page.status_code, headers)
    headers |= {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
    return HTMLResponse(page.gzipped_html, page.status_code, headers)


def build_error_response(request: Request, page: RenderedPage, error: ApiError) -> HTMLResponse:
    """Return page with the status code and headers of error."""
    response = build_page_response(request, page)
    response.status_code = error.status_code
    response.headers.update(error.headers)
    return response
