"""Loading and rendering of each public page, in its agent's language."""

import math
from dataclasses import replace
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.errors import ApiError
from doorfolio.i18n import translate, use_locale
from doorfolio.models import Agent
from doorfolio.public_pages import queries
from doorfolio.public_pages.metadata import (
    PageMetadata,
    build_profile_metadata,
    build_property_metadata,
    build_shortlist_metadata,
)
from doorfolio.public_pages.presenters import build_public_property
from doorfolio.public_pages.rendering import RenderedPage, render_page
from doorfolio.public_pages.schemas import EnquiryFormState, ProfileFilter

# Fills the last row of a grid with one, two or three columns.
PAGE_SIZE = 12
SUGGESTED_PROPERTY_COUNT = 3


async def render_profile_page(
    session: AsyncSession,
    *,
    agent_slug: str,
    profile_filter: ProfileFilter,
    enquiry: EnquiryFormState,
    base_url: str,
) -> RenderedPage:
    """Render one page of the agent's properties. A page number past the end gives the last page."""
    agent = await queries.find_agent(session, agent_slug)
    if agent is None:
        return render_missing_page()
    property_counts = await queries.count_properties_by_filter(session, agent)
    page_count = max(1, math.ceil(property_counts[profile_filter.transaction] / PAGE_SIZE))
    if profile_filter.page_number > page_count:
        profile_filter = replace(profile_filter, page_number=page_count)
    properties = await queries.list_newest_properties(
        session,
        agent,
        transaction=profile_filter.transaction,
        offset=(profile_filter.page_number - 1) * PAGE_SIZE,
        limit=PAGE_SIZE,
    )
    with use_locale(agent.locale):
        return render_page(
            "profile.html",
            agent,
            build_profile_metadata(agent, properties, profile_filter, base_url),
            properties=[build_public_property(property_, agent) for property_ in properties],
            property_counts=property_counts,
            profile_filter=profile_filter,
            page_count=page_count,
            enquiry=enquiry,
        )


async def render_property_page(
    session: AsyncSession,
    *,
    agent_slug: str,
    property_slug: str,
    enquiry: EnquiryFormState,
    base_url: str,
) -> RenderedPage:
    agent = await queries.find_agent(session, agent_slug)
    if agent is None:
        return render_missing_page(title=translate("This listing is no longer available"))
    property_ = await queries.find_property_by_slug(session, agent, property_slug)
    if property_ is None:
        return await _render_unavailable_listing_page(session, agent)
    suggestions = await queries.list_newest_properties(
        session, agent, excluded_id=property_.id, limit=SUGGESTED_PROPERTY_COUNT
    )
    with use_locale(agent.locale):
        return render_page(
            "property.html",
            agent,
            build_property_metadata(agent, property_, base_url),
            property=build_public_property(property_, agent),
            suggestions=[build_public_property(suggestion, agent) for suggestion in suggestions],
            enquiry=enquiry,
        )


async def render_shortlist_page(session: AsyncSession, token: str, base_url: str) -> RenderedPage:
    row = await queries.find_shortlist(session, token)
    if row is None:
        return render_missing_page()
    shortlist, agent = row
    properties = await queries.list_properties_by_id(session, agent, shortlist.property_ids)
    path = build_shortlist_path(token)
    with use_locale(agent.locale):
        return render_page(
            "shortlist.html",
            agent,
            build_shortlist_metadata(agent, properties, path, base_url),
            properties=[build_public_property(property_, agent) for property_ in properties],
            answers={UUID(answer["property_id"]): answer["answer"] for answer in shortlist.answers},
            shortlist_path=path,
        )


def build_shortlist_path(token: str) -> str:
    return f"/s/{token}"


def render_missing_page(title: str | None = None) -> RenderedPage:
    """Render the 404 page of a link that leads to no agent, in the visitor's language."""
    metadata = PageMetadata(
        title=title or translate("This page is no longer available"),
        description=translate("Check the link, or ask the person who sent it for a new one."),
    )
    return render_page("unavailable.html", None, metadata, status_code=HTTPStatus.NOT_FOUND)


def render_error_page(error: ApiError) -> RenderedPage:
    """Render a failure in the visitor's language, without using the database."""
    if error.status_code == HTTPStatus.NOT_FOUND:
        return render_missing_page()
    metadata = PageMetadata(title=translate("That didn't work"), description=error.message)
    return render_page("unavailable.html", None, metadata, status_code=error.status_code)


async def _render_unavailable_listing_page(session: AsyncSession, agent: Agent) -> RenderedPage:
    suggestions = await queries.list_newest_properties(
        session, agent, limit=SUGGESTED_PROPERTY_COUNT
    )
    with use_locale(agent.locale):
        metadata = PageMetadata(
            title=translate("This listing is no longer available"),
            description=translate("{name} can help you find another property.", name=agent.name),
        )
        return render_page(
            "unavailable.html",
            agent,
            metadata,
            status_code=HTTPStatus.NOT_FOUND,
            suggestions=[build_public_property(suggestion, agent) for suggestion in suggestions],
        )
