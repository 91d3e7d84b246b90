from contextlib import suppress
from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse

from doorfolio.dependencies import AppResources, DatabaseSession
from doorfolio.errors import NotFoundError, RateLimitError
from doorfolio.i18n import translate
from doorfolio.public_pages.cache import get_or_render_page
from doorfolio.public_pages.metadata import PageMetadata
from doorfolio.public_pages.queries import find_shortlist_site_version
from doorfolio.public_pages.rendering import render_page
from doorfolio.public_pages.responses import READ_METHODS, build_error_response, build_page_response
from doorfolio.public_pages.schemas import PathSegment, ShortlistAnswerForm
from doorfolio.public_pages.service import build_shortlist_path, render_shortlist_page
from doorfolio.rate_limits import limits
from doorfolio.rate_limits.dependencies import ClientAddress
from doorfolio.rate_limits.service import enforce_rate_limit
from doorfolio.shortlists.service import record_answer

router = APIRouter()


@router.api_route("/s/{token}", methods=READ_METHODS)
async def get_shortlist_page(
    token: PathSegment, request: Request, resources: AppResources
) -> Response:
    base_url = resources.settings.public_base_url
    render = partial(render_shortlist_page, token=token, base_url=base_url)
    version = await find_shortlist_site_version(resources.autocommit_engine, token)
    page = await get_or_render_page(resources, version, token, render)
    response = build_page_response(request, page)
    response.headers["X-Robots-Tag"] = "noindex"
    return response


@router.post("/s/{token}/answers")
async def post_shortlist_answer(
    token: PathSegment,
    form: Annotated[ShortlistAnswerForm, Form()],
    request: Request,
    client_address: ClientAddress,
    resources: AppResources,
    session: DatabaseSession,
) -> Response:
    try:
        await enforce_rate_limit(resources, limits.SHORTLIST_ANSWER_BY_ADDRESS, client_address)
    except RateLimitError as error:
        metadata = PageMetadata(translate("Your answer wasn't saved"), error.message)
        return build_error_response(request, render_page("unavailable.html", None, metadata), error)
    # After a revocation or deactivation, the page that follows shows what is no longer available.
    with suppress(NotFoundError):
        await record_answer(session, token, form.property_id, form.answer)
    card_path = f"{build_shortlist_path(token)}#property-{form.property_id}"
    return RedirectResponse(card_path, HTTPStatus.SEE_OTHER)
