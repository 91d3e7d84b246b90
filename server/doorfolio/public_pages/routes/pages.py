from functools import partial

from fastapi import APIRouter, Request, Response

from doorfolio.dependencies import AppResources
from doorfolio.public_pages.cache import get_or_render_page
from doorfolio.public_pages.queries import find_site_version
from doorfolio.public_pages.responses import READ_METHODS, build_page_response
from doorfolio.public_pages.schemas import EnquiryFormState, PathSegment, ProfileFilter
from doorfolio.public_pages.service import render_profile_page, render_property_page
from doorfolio.stats.visitors import renew_visitor_cookie

router = APIRouter()


@router.api_route("/@{agent_slug}", methods=READ_METHODS)
async def get_profile_page(
    agent_slug: PathSegment, request: Request, resources: AppResources
) -> Response:
    profile_filter = ProfileFilter.parse_query(request.query_params)
    is_sent = _is_enquiry_sent(request)
    render = partial(
        render_profile_page,
        agent_slug=agent_slug,
        profile_filter=profile_filter,
        enquiry=EnquiryFormState(is_sent=is_sent),
        base_url=resources.settings.public_base_url,
    )
    version = await find_site_version(resources.autocommit_engine, agent_slug)
    page = await get_or_render_page(resources, version, (profile_filter, is_sent), render)
    return build_page_response(request, page)


@router.api_route("/@{agent_slug}/{property_slug}", methods=READ_METHODS)
async def get_property_page(
    agent_slug: PathSegment, property_slug: PathSegment, request: Request, resources: AppResources
) -> Response:
    is_sent = _is_enquiry_sent(request)
    render = partial(
        render_property_page,
        agent_slug=agent_slug,
        property_slug=property_slug,
        enquiry=EnquiryFormState(is_sent=is_sent),
        base_url=resources.settings.public_base_url,
    )
    version = await find_site_version(resources.autocommit_engine, agent_slug)
    page = await get_or_render_page(resources, version, (property_slug, is_sent), render)
    response = build_page_response(request, page)
    # Set before the script posts the view, so that a quick reload is the same visitor.
    renew_visitor_cookie(request, response)
    return response


def _is_enquiry_sent(request: Request) -> bool:
    return request.query_params.get("enquiry") == "sent"
