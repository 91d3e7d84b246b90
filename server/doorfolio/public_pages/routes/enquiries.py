from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.ext.asyncio import AsyncSession

from doorfolio.database import open_transaction
from doorfolio.dependencies import AppResources
from doorfolio.enquiries.mail import build_enquiry_mail
from doorfolio.enquiries.service import submit_enquiry
from doorfolio.errors import ApiError
from doorfolio.i18n import translate, use_locale
from doorfolio.mail import try_send_mail
from doorfolio.models import Agent
from doorfolio.public_pages import queries, service
from doorfolio.public_pages.presenters import RELATIVE_BASE_URL
from doorfolio.public_pages.rendering import RenderedPage
from doorfolio.public_pages.responses import READ_METHODS, build_error_response, build_page_response
from doorfolio.public_pages.schemas import EnquiryForm, EnquiryFormState, PathSegment, ProfileFilter
from doorfolio.rate_limits import limits
from doorfolio.rate_limits.dependencies import ClientAddress
from doorfolio.rate_limits.service import enforce_rate_limit
from doorfolio.resources import Resources
from doorfolio.urls import build_profile_url, build_property_url

router = APIRouter()


@router.post("/@{agent_slug}/enquiries")
async def post_enquiry(
    agent_slug: PathSegment,
    form: Annotated[EnquiryForm, Form()],
    request: Request,
    background_tasks: BackgroundTasks,
    client_address: ClientAddress,
    resources: AppResources,
) -> Response:
    """Save the enquiry and redirect to its page, or show that page again with the error."""
    async with resources.session_factory() as session:
        agent = await queries.find_agent(session, agent_slug)
        if agent is None:
            return build_page_response(request, service.render_missing_page())
        property_slug = await _find_property_slug(session, agent, form.property_id)
    if form.honeypot:
        # The usual confirmation gives a bot no reason to change its input.
        return _redirect_to_confirmation(agent_slug, property_slug)
    with use_locale(agent.locale):
        try:
            await enforce_rate_limit(resources, limits.ENQUIRY_BY_ADDRESS, client_address)
            async with open_transaction(resources.session_factory) as session:
                enquiry = await submit_enquiry(session, agent.id, form)
        except ApiError as error:
            page = await _render_form_error(resources, agent_slug, property_slug, form, error)
            return build_error_response(request, page, error)
        mail = build_enquiry_mail(agent, enquiry)
    background_tasks.add_task(try_send_mail, resources.mail_sender, mail)
    return _redirect_to_confirmation(agent_slug, property_slug)


@router.api_route("/@{agent_slug}/enquiries", methods=READ_METHODS)
async def redirect_to_enquiry_form(agent_slug: PathSegment) -> Response:
    """Answer a browser that restores a tab left open on a form error."""
    return RedirectResponse(f"{build_profile_url(RELATIVE_BASE_URL, agent_slug)}#enquiry")


async def _find_property_slug(
    session: AsyncSession, agent: Agent, property_id: UUID | None
) -> str | None:
    if property_id is None:
        return None
    properties = await queries.list_properties_by_id(session, agent, [property_id])
    return properties[0].slug if properties else None


async def _render_form_error(
    resources: Resources,
    agent_slug: str,
    property_slug: str | None,
    form: EnquiryForm,
    error: ApiError,
) -> RenderedPage:
    has_field_error = any(name in EnquiryForm.model_fields for name in error.field_errors)
    message = translate("Check the marked fields.") if has_field_error else error.message
    state = EnquiryFormState(values=form, error_message=message, field_errors=error.field_errors)
    async with resources.session_factory() as session:
        if property_slug is None:
            return await service.render_profile_page(
                session,
                agent_slug=agent_slug,
                profile_filter=ProfileFilter(),
                enquiry=state,
                base_url=resources.settings.public_base_url,
            )
        return await service.render_property_page(
            session,
            agent_slug=agent_slug,
            property_slug=property_slug,
            enquiry=state,
            base_url=resources.settings.public_base_url,
        )


def _redirect_to_confirmation(agent_slug: str, property_slug: str | None) -> Response:
    if property_slug is None:
        path = build_profile_url(RELATIVE_BASE_URL, agent_slug)
    else:
        path = build_property_url(RELATIVE_BASE_URL, agent_slug, property_slug)
    return RedirectResponse(f"{path}?enquiry=sent#enquiry", HTTPStatus.SEE_OTHER)
